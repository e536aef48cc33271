import { completionTime, HOUR } from "@talent-booking/domain/time";
import { schedule } from "../platform/jobs.js";

const REMINDER_HOURS = [72, 24, 2];

/** Every moment at which a booking may need a reminder or a change of status, in order. */
export const milestonesOf = ({ performanceAt, endAt }) => [
  ...REMINDER_HOURS.map((hours) => new Date(performanceAt - hours * HOUR)),
  performanceAt,
  endAt,
  completionTime(performanceAt, endAt),
];

export const nextMilestone = (booking, now) => milestonesOf(booking).find((moment) => moment > now);

export const scheduleBookingTimer = (ctx, booking) =>
  schedule(ctx, {
    kind: "bookings.timer",
    subjectId: booking.id,
    runAt: nextMilestone(booking, ctx.clock.now()),
  });
