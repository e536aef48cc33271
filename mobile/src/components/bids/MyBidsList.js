import Gavel from "lucide-react-native/icons/gavel";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { useFindWork } from "../../hooks/useFindWork";
import { useFormat } from "../../hooks/useFormat";
import { usePaged } from "../../hooks/usePaged";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { bidApi } from "../../services/bidApi";
import { eventFacts } from "../../utils/eventFacts";
import { ChoiceChips, EmptyNotice, PagedList } from "../ui";
import OwnBidCard from "./OwnBidCard";
import ReviseBidSheet from "./ReviseBidSheet";

const FILTERS = { all: {}, pending: { status: "pending" }, answered: { answered: true } };

export default function MyBidsList() {
  const { t } = useTranslation("bids");
  const format = useFormat();
  const findWork = useFindWork();
  const namesAct = useUser().role === "representative";
  const { talentId } = useActingFor();
  const [filter, setFilter] = useState("all");
  const [revising, setRevising] = useState(null);
  const params = { talentId, ...FILTERS[filter] };
  const bids = usePaged(["bids", "mine", params], (cursor) => bidApi.mine({ ...params, cursor }));

  return (
    <>
      <PagedList
        query={bids}
        header={
          <ChoiceChips
            scroll
            label={t("mine.show")}
            options={Object.keys(FILTERS).map((value) => ({ value, label: t(`mine.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={
          <EmptyNotice
            icon={Gavel}
            title={t(`mine.none.${filter}`)}
            message={t("mine.noneHint")}
            action={findWork}
          />
        }
        renderItem={(bid) => (
          <OwnBidCard
            bid={bid}
            title={bid.gig.title}
            subtitle={`${namesAct ? bid.talent.stageName : bid.gig.venueName} · ${bid.gig.city}`}
            facts={eventFacts(format, bid.gig)}
            amount={format.money(bid.amount, bid.currency)}
            onPress={() => openScreen(`/gig/${bid.gigId}?talentId=${bid.talentId}`)}
            onRevise={setRevising}
          />
        )}
      />
      {revising ? <ReviseBidSheet bid={revising} onClose={() => setRevising(null)} /> : null}
    </>
  );
}
