import { addDays, toVenueTime } from "@talent-booking/domain/time";
import ical from "ical-generator";
import { listEntries } from "./entries.js";

const DAYS_BACK = 90;
const DAYS_AHEAD = 3 * 366;
const REFRESH_SECONDS = 3600;

const midnightUtc = (date) => new Date(`${date}T00:00Z`);

function whenOf({ kind, startAt, endAt, firstDay, lastDay }) {
  if (kind !== "blocked") return { start: startAt, end: endAt };
  return { allDay: true, start: midnightUtc(firstDay), end: midnightUtc(addDays(lastDay, 1)) };
}

// Calendars get shared, so an event never carries the fee.
function eventOf({ t, clock }, entry) {
  const isPending = entry.kind === "pending";
  const summary = t(`calendar:${isPending ? entry.source : entry.kind}`, { replace: entry });
  return {
    id: `${entry.id}@talent-booking`,
    stamp: clock.now(),
    ...whenOf(entry),
    summary: entry.clash ? t("calendar:clash", { replace: { summary } }) : summary,
    location: entry.venueName && `${entry.venueName}, ${entry.city}`,
    status: isPending ? "TENTATIVE" : "CONFIRMED",
    transparency: isPending ? "TRANSPARENT" : "OPAQUE",
  };
}

export async function writeFeed(ctx, { talentId, stageName }) {
  const today = toVenueTime(ctx.clock.now(), "UTC").date;
  const { items } = await listEntries(ctx, {
    talentId: talentId ?? undefined,
    from: addDays(today, -DAYS_BACK),
    to: addDays(today, DAYS_AHEAD),
  });
  return ical({
    // The library writes a calendar's name as it is given, so it must stay on one line.
    name: (stageName ?? ctx.user.agencyName).replace(/\s+/g, " "),
    prodId: { company: "Talent Booking", product: "Calendar", language: ctx.language },
    ttl: REFRESH_SECONDS,
    events: items.map((entry) => eventOf(ctx, entry)),
  }).toString();
}
