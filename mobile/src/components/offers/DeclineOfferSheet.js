import { declineOfferSchema } from "@talent-booking/domain/schemas/offers";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useUser } from "../../hooks/useUser";
import { offerApi } from "../../services/offerApi";
import { Button, Chip, ChipRow, Form, Sheet, TextField } from "../ui";

const USUAL_REASONS = {
  offer: ["busy", "tooFar", "tooLow"],
  counter: ["overBudget", "bookedOther"],
};

export default function DeclineOfferSheet({ offer, onClose }) {
  const { t } = useTranslation("offers");
  const subject = useUser().role === "organizer" ? "counter" : "offer";
  const word = (part) => t(`decline.${subject}.${part}`);
  const form = useSchemaForm({
    schema: declineOfferSchema,
    defaultValues: { reason: "" },
    send: (answer) => offerApi.decline(offer.id, answer),
    successMessage: word("done"),
    onSuccess: onClose,
  });
  const reason = form.watch("reason");

  return (
    <Sheet
      title={word("title")}
      subtitle={word("subtitle")}
      form={form}
      onClose={onClose}
      footer={
        <Button
          grow
          variant="danger"
          label={word("confirm")}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Form form={form}>
        <TextField name="reason" label={t("decline.reason")} />
        <ChipRow>
          {USUAL_REASONS[subject]
            .map((name) => t(`decline.reasons.${name}`))
            .map((usual) => (
              <Chip
                key={usual}
                label={usual}
                selected={usual === reason}
                onPress={() => form.setValue("reason", usual)}
              />
            ))}
        </ChipRow>
      </Form>
    </Sheet>
  );
}
