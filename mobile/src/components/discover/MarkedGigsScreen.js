import { GIG_MARKS } from "@talent-booking/domain/schemas/discover";
import Bookmark from "lucide-react-native/icons/bookmark";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePaged } from "../../hooks/usePaged";
import { useScopeName } from "../../hooks/useScopeName";
import { useSearcher } from "../../hooks/useSearcher";
import { discoverApi } from "../../services/discoverApi";
import { EmptyNotice, ListSkeleton, PagedList, Screen, SubTabs } from "../ui";
import MatchCard from "./MatchCard";

const ICONS = { saved: Bookmark, hidden: EyeOff };

export default function MarkedGigsScreen() {
  const { t } = useTranslation("discover");
  const searcher = useSearcher();
  const [mark, setMark] = useState("saved");
  const params = { ...searcher.params, mark };
  const gigs = usePaged(["discover", params], (cursor) =>
    discoverApi.marked({ ...params, cursor }),
  );
  const tabs = GIG_MARKS.map((value) => ({ value, label: t(`marks.${value}.tab`) }));
  return (
    <Screen
      title={t("marks.title")}
      subtitle={useScopeName()}
      top={<SubTabs options={tabs} value={mark} onChange={setMark} />}
      scroll={false}
    >
      <PagedList
        query={gigs}
        skeleton={<ListSkeleton avatar />}
        renderItem={(gig) => <MatchCard gig={gig} searcher={searcher} />}
        empty={
          <EmptyNotice
            icon={ICONS[mark]}
            title={t(`marks.${mark}.none`)}
            message={t(`marks.${mark}.hint`)}
          />
        }
      />
    </Screen>
  );
}
