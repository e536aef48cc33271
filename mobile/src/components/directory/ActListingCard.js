import BadgeCheck from "lucide-react-native/icons/badge-check";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { feeRangeText } from "../../utils/feeRangeText";
import { Avatar, ListCard, Row, Tag } from "../ui";
import FavouriteButton from "./FavouriteButton";

const GENRES_SHOWN = 3;

export default function ActListingCard({ act }) {
  const { t } = useTranslation("directory");
  const format = useFormat();
  return (
    <ListCard
      testID="act-listing"
      left={<Avatar name={act.stageName} photoUrl={act.photoUrl} />}
      title={act.stageName}
      subtitle={`${format.categories(act.categories)} · ${act.city}`}
      corner={<FavouriteButton talentId={act.id} name={act.stageName} />}
      facts={[{ icon: BadgeCheck, text: t("profile:performed", { count: act.performedCount }) }]}
      amount={feeRangeText(act, format, t)}
      onPress={() => openScreen(`/act/${act.id}`)}
    >
      {act.genres.length > 0 ? (
        <Row wrap gap={6}>
          {act.genres.slice(0, GENRES_SHOWN).map((genre) => (
            <Tag key={genre} label={genre} />
          ))}
        </Row>
      ) : null}
    </ListCard>
  );
}
