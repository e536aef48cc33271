import CalendarX from "lucide-react-native/icons/calendar-x";
import History from "lucide-react-native/icons/rotate-ccw";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { amountName, messageName } from "../../hooks/useBidForm";
import { useFormat } from "../../hooks/useFormat";
import { Banner, LinkRow, MoneyField, TextField } from "../ui";
import TakeHomeLines from "./TakeHomeLines";

export default function ActBidFields({ gig, act, isOneOfSeveral }) {
  const { t } = useTranslation("bids");
  const format = useFormat();
  const { setValue } = useFormContext();
  const [amount, message] = useWatch({ name: [amountName(act), messageName(act)] });
  const labelOf = (field) =>
    t(`form.${field}${isOneOfSeveral ? "For" : ""}`, { act: act.stageName });
  const excess = amount - gig.budgetMax;

  return (
    <>
      {act.availability === "free" ? null : (
        <Banner tone="waiting" icon={CalendarX} message={t(`form.${act.availability}`)} />
      )}
      <MoneyField
        name={amountName(act)}
        label={labelOf("amount")}
        currency={gig.currency}
        hint={excess > 0 && t("form.overBudget", { amount: format.money(excess, gig.currency) })}
      />
      <TextField
        name={messageName(act)}
        label={labelOf("message")}
        placeholder={t("form.messagePlaceholder")}
        multiline
      />
      {act.lastMessage && !message ? (
        <LinkRow
          icon={History}
          title={t("form.useLast")}
          subtitle={act.lastMessage}
          right={false}
          onPress={() => setValue(messageName(act), act.lastMessage, { shouldDirty: true })}
        />
      ) : null}
      <TakeHomeLines
        amount={amount}
        currency={gig.currency}
        commissionPct={act.commissionPct}
        actName={act.stageName}
      />
    </>
  );
}
