import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useFreshRecord } from "../../hooks/useFreshRecord";
import { gigApi } from "../../services/gigApi";
import { EmptyNotice, FormSkeleton, QueryBoundary, Screen } from "../ui";
import GigEditor from "./GigEditor";

export default function EditGigScreen() {
  const { t } = useTranslation("gigs");
  const { id } = useLocalSearchParams();
  const query = useFreshRecord(["gig", id], () => gigApi.get(id));
  if (query.data?.actions.includes("edit")) return <GigEditor gig={query.data} />;
  return (
    <Screen title={t("edit.title")}>
      <QueryBoundary query={query} skeleton={<FormSkeleton />}>
        {() => <EmptyNotice title={t("edit.refused")} message={t("edit.refusedHint")} />}
      </QueryBoundary>
    </Screen>
  );
}
