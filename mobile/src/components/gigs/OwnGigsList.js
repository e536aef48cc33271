import FilePenLine from "lucide-react-native/icons/file-pen-line";
import Megaphone from "lucide-react-native/icons/megaphone";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useGigDraft } from "../../hooks/useGigDraft";
import { usePaged } from "../../hooks/usePaged";
import { openScreen } from "../../lib/navigation";
import { gigApi } from "../../services/gigApi";
import { Button, Card, EmptyNotice, LinkRow, PagedList } from "../ui";
import OwnGigCard from "./OwnGigCard";

const postGig = () => openScreen("/gig/new");

export default function OwnGigsList({ group }) {
  const { t } = useTranslation("gigs");
  const gigs = usePaged(["gigs", "mine", group], (cursor) => gigApi.mine({ group, cursor }));
  const [draft] = useGigDraft();
  const posting = draft ? (
    <Card tone="done">
      <LinkRow
        icon={FilePenLine}
        title={t("draft.continue")}
        subtitle={draft.title}
        onPress={postGig}
      />
    </Card>
  ) : (
    <Button icon={Plus} label={t("post.title")} onPress={postGig} />
  );
  return (
    <PagedList
      query={gigs}
      header={group === "current" && posting}
      empty={
        <EmptyNotice icon={Megaphone} title={t(`none.${group}`)} message={t(`none.${group}Hint`)} />
      }
      renderItem={(gig) => <OwnGigCard gig={gig} />}
    />
  );
}
