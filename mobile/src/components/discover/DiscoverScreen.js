import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useMatches } from "../../hooks/useMatches";
import { useSearcher } from "../../hooks/useSearcher";
import { openScreen } from "../../lib/navigation";
import { EmptyNotice, ListSkeleton, QueryBoundary, Screen, ScreenBody } from "../ui";
import MatchList from "./MatchList";

function subtitleFor({ act, acts, origin }, t, format) {
  if (!act) return acts.length > 0 ? t("allActs", { count: acts.length }) : undefined;
  return t("around", {
    act: act.stageName,
    radius: format.distance(act.travelRadiusKm),
    place: origin?.isDevice ? t("where.you") : (origin?.name ?? act.city),
  });
}

export default function DiscoverScreen() {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const searcher = useSearcher();
  const matches = useMatches(searcher);
  return (
    <Screen
      title={t("common:places.discover")}
      subtitle={subtitleFor(searcher, t, format)}
      scroll={false}
    >
      {searcher.acts.length > 0 ? (
        <MatchList searcher={searcher} matches={matches} />
      ) : (
        <ScreenBody refreshable>
          <QueryBoundary query={searcher.query} skeleton={<ListSkeleton avatar filters />}>
            {() => (
              <EmptyNotice
                icon={Users}
                title={t("noActs.title")}
                message={t("noActs.message")}
                action={{ label: t("noActs.action"), onPress: () => openScreen("/roster") }}
              />
            )}
          </QueryBoundary>
        </ScreenBody>
      )}
    </Screen>
  );
}
