import { KM_PER_MILE } from "@talent-booking/domain/geo";
import { formatMoney, formatMoneyRange } from "@talent-booking/domain/money";
import { DAY, HOUR, MINUTE } from "@talent-booking/domain/time";
import { clockText, dayText, hoursText, momentText } from "@talent-booking/domain/timeText";

const MILE_REGIONS = ["US", "GB", "LR", "MM"];

function roughSpan(milliseconds) {
  // An hour's grace, so that three days chosen a moment ago do not read as two.
  if (milliseconds >= 2 * DAY) return ["days", Math.floor((milliseconds + HOUR) / DAY)];
  if (milliseconds >= HOUR) return ["hours", Math.floor(milliseconds / HOUR)];
  return ["minutes", Math.max(1, Math.floor(milliseconds / MINUTE))];
}

/** Formatters for a language and a region. Times with no zone are shown in `deviceZone`. */
export function createFormatters({ language, region, deviceZone, t }) {
  const locale = region ? `${language}-${region}` : language;
  const usesMiles = MILE_REGIONS.includes(region);
  const distanceUnit = usesMiles ? { name: "mi", km: KM_PER_MILE } : { name: "km", km: 1 };
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const inUtc = (iso, options) =>
    new Date(iso).toLocaleString(locale, { ...options, timeZone: "UTC" });
  const spanText = (form, milliseconds) => {
    const [unit, count] = roughSpan(milliseconds);
    return t(`time.${form}.${unit}`, { count });
  };
  const day = (instant, zone = deviceZone) => dayText(instant, zone, locale);

  return {
    locale,
    deviceZone,
    usesMiles,
    distanceUnit,
    number: (value) => numbers.format(value),
    /** A plain number's text with the reader's decimal mark, unless it would pass for thousands. */
    typable: (text) => text.replace(/\.(?=\d{1,2}$)/, numbers.format(0.5)[1]),
    percent: (value) => `${numbers.format(value)}%`,
    money: (amount, currency) => formatMoney(amount, currency, locale),
    moneyRange: (min, max, currency) => formatMoneyRange(min, max, currency, locale),
    day,
    clock: (instant, zone = deviceZone) => clockText(instant, zone, locale),
    moment: (instant, zone = deviceZone) => momentText(instant, zone, locale),
    hours: (startAt, endAt, zone) => hoursText(startAt, endAt, zone, locale),
    date: (isoDate) => day(`${isoDate}T12:00Z`, "UTC"),
    month: (iso) => inUtc(`${iso.slice(0, 7)}-15T12:00Z`, { month: "long", year: "numeric" }),
    wallClock: (time) => inUtc(`2000-01-01T${time}Z`, { hour: "numeric", minute: "2-digit" }),
    until: (instant) => spanText("span", new Date(instant) - Date.now()),
    timeLeft: (instant) => spanText("left", new Date(instant) - Date.now()),
    ago(instant) {
      const elapsed = Date.now() - new Date(instant);
      if (elapsed < MINUTE) return t("time.justNow");
      return elapsed < 7 * DAY ? spanText("ago", elapsed) : day(instant);
    },
    distance: (km) =>
      `${numbers.format(Math.round(km / distanceUnit.km))}\u00a0${distanceUnit.name}`,
    categories: (categories) => categories.map((name) => t(`category:${name}`)).join(", "),
  };
}
