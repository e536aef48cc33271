import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { Avatar, Button, ListCard, Row, Tag } from "../ui";
import MatchDial from "./MatchDial";

const FIT_TONES = { overlaps: "done", above: "done", below: "waiting" };

export default function SuggestedActCard({ act, gig, invite }) {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const progress = act.bidStatus ?? (act.invited ? "invited" : null);
  const fitTone = FIT_TONES[act.budgetFit];
  return (
    <ListCard
      testID="suggested-act"
      title={act.stageName}
      subtitle={`${format.categories(act.categories)} · ${act.city}`}
      left={<Avatar name={act.stageName} photoUrl={act.photoUrl} />}
      right={<MatchDial score={act.score} />}
      onPress={() => openScreen(`/act/${act.id}`)}
      actions={
        gig.status === "open" && !progress ? (
          <Button
            grow
            compact
            variant="outline"
            icon={Send}
            label={t("suggested.invite")}
            busy={invite.busy && invite.input === act.id}
            onPress={() => invite.run(act.id)}
          />
        ) : null
      }
    >
      <Row wrap gap={6}>
        {progress ? <Tag tone="info" label={t(`suggested.progress.${progress}`)} /> : null}
        {fitTone ? <Tag tone={fitTone} label={t(`suggested.fit.${act.budgetFit}`)} /> : null}
        <Tag
          label={
            act.distanceKm < 1
              ? t("nearby")
              : t("suggested.away", { distance: format.distance(act.distanceKm) })
          }
        />
        {act.availability === "free" || act.bidStatus === "accepted" ? null : (
          <Tag tone="waiting" label={t("suggested.busy")} />
        )}
      </Row>
    </ListCard>
  );
}
