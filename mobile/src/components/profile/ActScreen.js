import { createURL } from "expo-linking";
import { useLocalSearchParams } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import EyeOff from "lucide-react-native/icons/eye-off";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useFavourites } from "../../hooks/useFavourites";
import { useRecord } from "../../hooks/useRecord";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { showToast } from "../../lib/overlays";
import { shareLink } from "../../lib/shareLink";
import { profileApi } from "../../services/profileApi";
import { findListedRow } from "../../utils/findListedRow";
import FavouriteButton from "../directory/FavouriteButton";
import {
  Banner,
  Button,
  Card,
  DetailSkeleton,
  EmptyNotice,
  IconButton,
  LinkRow,
  QueryBoundary,
  Screen,
} from "../ui";
import { hasContent } from "../ui/QueryBoundary";
import ActProfile from "./ActProfile";
import ActSummaryCard from "./ActSummaryCard";

const findListedAct = (id) =>
  findListedRow(["directory"], id) ??
  findListedRow(["suggestedActs"], id) ??
  findListedRow(["bids"], id, "talentId")?.talent;

export default function ActScreen({ talentId }) {
  const { t } = useTranslation("profile");
  const id = useLocalSearchParams().id ?? talentId;
  const isOrganizer = useUser().role === "organizer";
  const query = useRecord(["act", id], () => profileApi.get(id));
  useFavourites({ enabled: isOrganizer });
  const publishing = useCommand((published) => profileApi.change(id, { published }), {
    onSuccess: ({ published }) =>
      showToast(t(published ? "publishing.published" : "publishing.unpublished")),
  });

  if (!hasContent(query)) {
    const known = findListedAct(id);
    return (
      <Screen title={t("common:places.profile")} subtitle={known?.stageName}>
        {known ? <ActSummaryCard act={known} photoUrl={known.photoUrl} /> : null}
        <QueryBoundary query={query} skeleton={<DetailSkeleton lead={known ? null : "photo"} />} />
      </Screen>
    );
  }

  const act = query.data;
  const { canManage, published } = act;
  const takesOffer = isOrganizer && published;
  const mainAction = canManage
    ? { label: t("edit"), onPress: () => openScreen(`/act/${id}/edit`) }
    : takesOffer && {
        label: t("makeOffer"),
        onPress: () => openScreen(`/offer/new?talentId=${id}`),
      };
  const unpublish = {
    label: t("publishing.unpublish"),
    icon: EyeOff,
    onPress: () => publishing.run(false),
  };
  const publish = { label: t("publishing.publish"), onPress: () => publishing.run(true) };

  return (
    <Screen
      title={t("common:places.profile")}
      subtitle={act.stageName}
      refreshable
      right={
        <>
          {takesOffer ? <FavouriteButton talentId={id} /> : null}
          {published ? (
            <IconButton
              icon={Share2}
              label={t("share")}
              onPress={() => shareLink(createURL(`/act/${id}`))}
            />
          ) : null}
        </>
      }
      menu={[canManage && published && unpublish]}
      footer={mainAction && <Button grow {...mainAction} />}
    >
      {canManage && !published ? (
        <Banner
          tone="waiting"
          icon={EyeOff}
          title={t("publishing.hidden")}
          message={t("publishing.hint")}
          action={publish}
        />
      ) : null}
      {isOrganizer && !published ? (
        <Banner tone="over" icon={EyeOff} message={t("takesNoOffers")} />
      ) : null}
      <ActProfile act={act} />
      {canManage && act.media.length === 0 ? (
        <Card>
          <EmptyNotice compact icon={ImagePlus} title={t("bare")} message={t("bareHint")} />
        </Card>
      ) : null}
      {canManage ? (
        <Card>
          <LinkRow
            icon={CalendarDays}
            title={t("availability")}
            subtitle={t("availabilityHint")}
            onPress={() => openScreen(`/act/${id}/availability`)}
          />
        </Card>
      ) : null}
    </Screen>
  );
}
