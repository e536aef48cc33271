import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";
import { space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { organizerRecordText } from "../../utils/organizerRecordText";
import { Avatar, Card, LinkRow } from "../ui";

export default function OfferPartiesCard({ offer: { organizer, talent, gigId } }) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const { role } = useUser();
  return (
    <Card gap={space.sm}>
      {role === "organizer" ? null : (
        <LinkRow
          left={<Avatar name={organizer.name} size={36} />}
          title={organizer.name}
          subtitle={organizerRecordText(organizer, t)}
        />
      )}
      {role === "talent" ? null : (
        <LinkRow
          left={<Avatar name={talent.stageName} photoUrl={talent.photoUrl} size={36} />}
          title={talent.stageName}
          subtitle={`${format.categories(talent.categories)} · ${talent.city}`}
          onPress={() => openScreen(`/act/${talent.id}`)}
        />
      )}
      {gigId ? (
        <LinkRow
          icon={Megaphone}
          title={t("seeGig")}
          subtitle={t("takesSlot")}
          onPress={() => openScreen(`/gig/${gigId}`)}
        />
      ) : null}
    </Card>
  );
}
