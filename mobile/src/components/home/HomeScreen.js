import { useTranslation } from "react-i18next";
import { useFirstSteps } from "../../hooks/useFirstSteps";
import { useHome } from "../../hooks/useHome";
import { useScopeName } from "../../hooks/useScopeName";
import { QueryBoundary, Screen } from "../ui";
import FigureTiles from "./FigureTiles";
import FirstStepsCard from "./FirstStepsCard";
import HomeSkeleton from "./HomeSkeleton";
import NeedsCard from "./NeedsCard";
import NextUp from "./NextUp";

export default function HomeScreen() {
  const { t } = useTranslation();
  const query = useHome();
  const steps = useFirstSteps(query.data);
  return (
    <Screen refreshable title={t("places.home")} subtitle={useScopeName()}>
      <QueryBoundary query={query} skeleton={<HomeSkeleton />}>
        {(home) => (
          <>
            {home.needs.total > 0 || steps.length === 0 ? <NeedsCard needs={home.needs} /> : null}
            {steps.length > 0 ? <FirstStepsCard steps={steps} /> : null}
            <FigureTiles home={home} />
            <NextUp bookings={home.nextUp} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
