import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import { useVenueTime } from "../../../hooks/useVenueTime";
import Row from "../Row";
import ClockInput from "./ClockInput";
import FieldFrame from "./FieldFrame";
import RepeatedTimeChoice from "./RepeatedTimeChoice";

/** Holds an ISO instant, entered as a date and a time in `timeZone`. */
export default function VenueTimeField({ name, label, hint, timeZone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const venueTime = useVenueTime(name, timeZone);
  const { typed, enter, error, moment, zone } = venueTime;
  const inWords = moment && format.moment(moment, zone);
  return (
    <FieldFrame label={label} hint={[inWords, hint].filter(Boolean).join(" · ")} error={error}>
      <Row wrap>
        {["date", "time"].map((mode) => (
          <FieldFrame key={mode} grow>
            <ClockInput
              mode={mode}
              label={t(`fields.${mode}Of`, { label })}
              value={typed[mode]}
              onChange={(value) => enter({ date: typed.date, time: typed.time, [mode]: value })}
              invalid={Boolean(error)}
            />
          </FieldFrame>
        ))}
      </Row>
      <RepeatedTimeChoice venueTime={venueTime} />
    </FieldFrame>
  );
}
