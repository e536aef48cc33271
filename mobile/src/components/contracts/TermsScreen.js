import { useTranslation } from "react-i18next";
import { useBooking } from "../../hooks/useBooking";
import { useSavedTerms } from "../../hooks/useSavedTerms";
import { useUser } from "../../hooks/useUser";
import { FormSkeleton, QueryBoundary, Screen } from "../ui";
import { hasContent } from "../ui/QueryBoundary";
import TermsEditor from "./TermsEditor";

export default function TermsScreen() {
  const { t } = useTranslation("contracts");
  const query = useBooking();
  useSavedTerms({ enabled: useUser().role === "organizer" && query.isPending });
  if (hasContent(query)) return <TermsEditor booking={query.data} />;
  return (
    <Screen title={t("editor.title")}>
      <QueryBoundary query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
