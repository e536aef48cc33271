import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { usePayoutAccounts } from "../../hooks/usePaymentMethods";
import { useScopeName } from "../../hooks/useScopeName";
import { useUser } from "../../hooks/useUser";
import { Screen, SubTabs } from "../ui";
import InvoiceList from "./InvoiceList";
import PayoutAccounts from "./PayoutAccounts";
import PayoutList from "./PayoutList";
import SavedCards from "./SavedCards";

const ORGANIZER_TABS = { invoices: InvoiceList, cards: SavedCards };
const TALENT_SIDE_TABS = { payouts: PayoutList, invoices: InvoiceList, accounts: PayoutAccounts };

export default function PaymentsScreen() {
  const { t } = useTranslation("payments");
  const isOrganizer = useUser().role === "organizer";
  // Rows show the state of their accounts, which are asked for together with the list.
  usePayoutAccounts(null, { enabled: !isOrganizer });
  const tabs = isOrganizer ? ORGANIZER_TABS : TALENT_SIDE_TABS;
  const names = Object.keys(tabs);
  const { tab: requested } = useLocalSearchParams();
  const tab = names.includes(requested) ? requested : names[0];
  const Content = tabs[tab];
  return (
    <Screen
      title={t("common:places.payments")}
      subtitle={useScopeName()}
      scroll={false}
      top={
        <SubTabs
          options={names.map((name) => ({ value: name, label: t(`tabs.${name}`) }))}
          value={tab}
          onChange={(name) => router.setParams({ tab: name })}
        />
      }
    >
      <Content />
    </Screen>
  );
}
