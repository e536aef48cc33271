import { useTranslation } from "react-i18next";
import { includesDay, shareDays } from "../../utils/dayRanges";
import { Button } from "../ui";

/** Offers only what would change something: freeing blocked days, blocking free ones, or both. */
export default function RangeActions({ range, blocked, change }) {
  const { t } = useTranslation("availability");
  const touched = blocked.filter((days) => shareDays(days, range));
  const isAllBlocked = touched.some(
    (days) => includesDay(days, range.firstDay) && includesDay(days, range.lastDay),
  );
  const count = range.firstDay === range.lastDay ? 1 : 2;
  const action = (block, variant) => (
    <Button
      grow
      variant={variant}
      label={t(block ? "block" : "free", { count })}
      busy={change.busy && change.input.blocked === block}
      onPress={() => change.run({ ...range, blocked: block })}
    />
  );
  return (
    <>
      {touched.length > 0 ? action(false, isAllBlocked ? "primary" : "outline") : null}
      {isAllBlocked ? null : action(true, "primary")}
    </>
  );
}
