import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { askToDiscard } from "../lib/askToDiscard";
import { showError, showToast } from "../lib/overlays";
import { formResolver } from "../utils/formResolver";
import { useCommand } from "./useCommand";

/** A react-hook-form form that checks its values against a zod schema, then sends them. */
export function useSchemaForm({
  schema,
  defaultValues,
  toInput = (values) => values,
  confirm = () => true,
  send,
  successMessage,
  onSuccess,
  onError = showError,
  asksBeforeLeaving = true,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues, resolver: formResolver(schema, toInput, t) });
  const saved = useRef(null);
  const snapshot = () => JSON.stringify(form.getValues());
  const { isDirty } = form.formState;
  const hasUnsavedText = () => isDirty && saved.current !== snapshot();

  const command = useCommand(send, {
    successMessage,
    onSuccess(answer, input) {
      saved.current = snapshot();
      onSuccess?.(answer, input);
    },
    onError(error) {
      const refused = Object.entries(error.fields ?? {}).filter(
        ([name]) => form.getValues(name) !== undefined,
      );
      refused.forEach(([name, message], index) =>
        form.setError(name, { type: "server", message }, { shouldFocus: index === 0 }),
      );
      if (refused.length === 0) onError(error);
    },
  });

  usePreventRemove(asksBeforeLeaving && isDirty, async ({ data }) => {
    if (!hasUnsavedText() || (await askToDiscard())) navigation.dispatch(data.action);
  });

  const submit = form.handleSubmit(
    async (input) => (await confirm(input)) && command.run(input),
    () => showToast(t("errors.checkFields"), { tone: "failed" }),
  );

  return { ...form, submit: () => submit(), busy: command.busy, hasUnsavedText };
}
