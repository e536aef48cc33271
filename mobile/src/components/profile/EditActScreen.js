import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useFreshRecord } from "../../hooks/useFreshRecord";
import { profileApi } from "../../services/profileApi";
import { EmptyNotice, FormSkeleton, QueryBoundary, Screen } from "../ui";
import { hasContent } from "../ui/QueryBoundary";
import ProfileEditor from "./ProfileEditor";

export default function EditActScreen() {
  const { t } = useTranslation("profile");
  const { id } = useLocalSearchParams();
  const query = useFreshRecord(["act", id], () => profileApi.get(id));
  if (hasContent(query) && query.data.canManage) return <ProfileEditor act={query.data} />;
  return (
    <Screen title={t("edit")}>
      <QueryBoundary query={query} skeleton={<FormSkeleton />}>
        {() => <EmptyNotice title={t("editor.refused")} message={t("editor.refusedHint")} />}
      </QueryBoundary>
    </Screen>
  );
}
