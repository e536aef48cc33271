import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Avatar, Button, LinkRow, Sheet, Tag } from "../ui";

export default function BidResultsSheet({ gig, results, onClose }) {
  const { t } = useTranslation("bids");
  const format = useFormat();
  const placed = results.filter(({ reason }) => !reason).length;
  return (
    <Sheet
      title={t("results.title", { placed, total: results.length })}
      subtitle={gig.title}
      onClose={onClose}
      footer={<Button grow label={t("common:done")} onPress={onClose} />}
    >
      {results.map(({ act, amount, reason }) => (
        <LinkRow
          key={act.id}
          testID="bid-result"
          left={<Avatar name={act.stageName} photoUrl={act.photoUrl} />}
          title={act.stageName}
          subtitle={reason ?? format.money(amount, gig.currency)}
          right={
            <Tag
              tone={reason ? "failed" : "done"}
              label={t(reason ? "results.refused" : "results.placed")}
            />
          }
        />
      ))}
    </Sheet>
  );
}
