import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { useCommand } from "../../hooks/useCommand";
import { useFormat } from "../../hooks/useFormat";
import { useRecord } from "../../hooks/useRecord";
import { showToast } from "../../lib/overlays";
import { availabilityApi } from "../../services/availabilityApi";
import { includesDay, rangeText, todayIn } from "../../utils/dayRanges";
import { AppText, DetailSkeleton, QueryBoundary, Row, Screen, Tag } from "../ui";
import BusyDays, { BUSY_TONES } from "./BusyDays";
import RangeActions from "./RangeActions";
import RangeCalendar from "./RangeCalendar";

const KINDS = Object.keys(BUSY_TONES);

export default function AvailabilityScreen() {
  const { t } = useTranslation("availability");
  const format = useFormat();
  const { id } = useLocalSearchParams();
  const act = useActingFor().acts.find((candidate) => candidate.id === id);
  const query = useRecord(["availability", id], () => availabilityApi.get(id));
  const [range, setRange] = useState(null);
  const change = useCommand((days) => availabilityApi.set(id, days), {
    onSuccess(_answer, days) {
      setRange(null);
      showToast(t(days.blocked ? "nowBlocked" : "nowFree", { days: rangeText(days, format) }));
    },
  });

  function markOf(day) {
    const kind = KINDS.find((name) => query.data[name].some((days) => includesDay(days, day)));
    return kind && { tone: BUSY_TONES[kind], dots: [BUSY_TONES[kind]], label: t(kind) };
  }

  return (
    <Screen
      title={t("title")}
      subtitle={act?.stageName}
      refreshable
      footer={range && <RangeActions range={range} blocked={query.data.blocked} change={change} />}
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton lead="month" />}>
        {(availability) => (
          <>
            <RangeCalendar
              today={todayIn(act?.timeZone ?? format.deviceZone)}
              range={range}
              onChange={setRange}
              markOf={markOf}
            />
            <Row wrap spread>
              <AppText variant={range ? "value" : "caption"} aria-live="polite">
                {range ? rangeText(range, format) : t("howTo")}
              </AppText>
              <Row gap={6}>
                {KINDS.map((kind) => (
                  <Tag key={kind} tone={BUSY_TONES[kind]} label={t(kind)} />
                ))}
              </Row>
            </Row>
            <BusyDays
              {...availability}
              onFree={(days) => change.run({ ...days, blocked: false })}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
