import { gigSchema } from "@talent-booking/domain/schemas/gigs";
import Copy from "lucide-react-native/icons/copy";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useGigDraft } from "../../hooks/useGigDraft";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { askToDiscard } from "../../lib/askToDiscard";
import { replaceScreen } from "../../lib/navigation";
import { gigApi } from "../../services/gigApi";
import { Banner, Button, Screen } from "../ui";
import GigForm from "./GigForm";

/** A new gig's form. Every change is kept as a draft until the gig is published. */
export default function GigComposer({ freshValues, copiedId, onStartOver }) {
  const { t } = useTranslation("gigs");
  const [draft, setDraft] = useGigDraft(copiedId);
  const [isResumed] = useState(Boolean(draft));
  const form = useSchemaForm({
    schema: gigSchema,
    defaultValues: draft ?? freshValues,
    send: gigApi.post,
    successMessage: t("post.done"),
    asksBeforeLeaving: false,
    onSuccess(gig) {
      setDraft(undefined);
      replaceScreen(`/gig/${gig.id}`);
    },
  });

  const { watch } = form;
  useEffect(
    () => watch((values, { name }) => name && setDraft(values)).unsubscribe,
    [watch, setDraft],
  );

  async function startOver() {
    if (!(await askToDiscard())) return;
    setDraft(undefined);
    onStartOver();
  }

  return (
    <Screen
      title={t("post.title")}
      subtitle={t(draft ? "draft.kept" : "post.subtitle")}
      footer={<Button grow label={t("post.publish")} busy={form.busy} onPress={form.submit} />}
    >
      {isResumed ? (
        <Banner
          icon={FilePenLine}
          message={t("draft.resumed")}
          action={{ label: t("draft.startOver"), onPress: startOver }}
        />
      ) : null}
      {copiedId && !isResumed ? <Banner icon={Copy} message={t("post.copied")} /> : null}
      <GigForm form={form} />
    </Screen>
  );
}
