import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { timelineSteps } from "../../utils/timelineSteps";
import { Card, TextButton } from "../ui";
import TimelineStep from "./TimelineStep";

export default function Timeline({ booking }) {
  const { t } = useTranslation("bookings");
  const [inFull, setInFull] = useState(false);
  const steps = timelineSteps(booking, { inFull, t, user: useUser(), format: useFormat() });
  const toggle = (
    <TextButton
      inline
      label={t(inFull ? "timeline.showLess" : "timeline.showAll")}
      onPress={() => setInFull(!inFull)}
    />
  );
  return (
    <Card label={t("timeline.title")} right={booking.timeline.length > 1 && toggle}>
      <View role="list" aria-label={t("timeline.title")}>
        {steps.map((step, index) => (
          <TimelineStep key={index} {...step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}
