import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";
import { space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { Avatar, Card, LinkRow } from "../ui";

export default function OfferPartiesCard({ offer: { organizer, talent, gigId } }) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const { role } = useUser();
  const record = (first, { cancelledCount }) =>
    `${first} · ${t("profile:cancelled", { count: cancelledCount })}`;
  return (
    <Card gap={space.sm}>
      {role === "organizer" ? null : (
        <LinkRow
          left={<Avatar name={organizer.name} size={36} />}
          title={organizer.name}
          subtitle={record(t("parties.paid", { count: organizer.paidCount }), organizer)}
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
          title={t("parties.gig")}
          subtitle={t("takesSlot")}
          onPress={() => openScreen(`/gig/${gigId}`)}
        />
      ) : null}
    </Card>
  );
}
