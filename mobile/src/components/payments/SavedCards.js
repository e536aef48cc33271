import CreditCard from "lucide-react-native/icons/credit-card";
import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useFormat } from "../../hooks/useFormat";
import { useCards } from "../../hooks/usePaymentMethods";
import { askToConfirm } from "../../lib/overlays";
import { paymentApi } from "../../services/paymentApi";
import PaymentMethodSheet from "../onboarding/PaymentMethodSheet";
import TestPaymentsNotice from "../onboarding/TestPaymentsNotice";
import { Button, Card, EmptyNotice, IconButton, LinkRow, QueryBoundary, ScreenBody } from "../ui";

export default function SavedCards() {
  const { t } = useTranslation("payments");
  const format = useFormat();
  const cards = useCards();
  const [isAdding, setAdding] = useState(false);
  const remove = useCommand(paymentApi.removeCard, { successMessage: t("cards.removed") });

  async function askToRemove({ id, last4 }) {
    const question = {
      title: t("cards.remove", { last4 }),
      message: t("cards.removeHint"),
      confirmLabel: t("common:remove"),
      danger: true,
    };
    if (await askToConfirm(question)) remove.run(id);
  }

  const cardRow = (card) => (
    <LinkRow
      key={card.id}
      icon={CreditCard}
      tone="info"
      title={t("cardEnding", { last4: card.last4 })}
      subtitle={t("cards.added", { day: format.day(card.createdAt) })}
      right={
        <IconButton
          icon={Trash2}
          label={t("cards.remove", { last4: card.last4 })}
          onPress={() => askToRemove(card)}
        />
      }
    />
  );

  return (
    <ScreenBody refreshable>
      <TestPaymentsNotice />
      <QueryBoundary query={cards}>
        {({ items }) => (
          <Card>
            {items.map(cardRow)}
            {items.length === 0 ? (
              <EmptyNotice
                compact
                icon={CreditCard}
                title={t("cards.none")}
                message={t("onboarding:card.why")}
              />
            ) : null}
            <Button
              compact
              variant="outline"
              icon={Plus}
              label={t("cards.add")}
              onPress={() => setAdding(true)}
            />
          </Card>
        )}
      </QueryBoundary>
      {isAdding ? <PaymentMethodSheet kind="card" onClose={() => setAdding(false)} /> : null}
    </ScreenBody>
  );
}
