import { UNPAID_STATUSES } from "@talent-booking/domain/states/booking";
import { completionTime, DAY } from "@talent-booking/domain/time";
import { announce, notify } from "../notifications/notify.js";
import { transact } from "../platform/context.js";
import { callOff } from "./cancelling.js";
import { markPerformed } from "./completing.js";
import { milestonesOf, nextMilestone } from "./milestones.js";
import { bookingNotice, lockBookingWithGig, systemMay, tellParties } from "./state.js";

const AWAIT_CHARGE_MS = 2000;

function reminderFor(booking, now) {
  if (UNPAID_STATUSES.includes(booking.status)) {
    const kind =
      booking.status === "awaiting_payment" ? "bookings.pay_reminder" : "bookings.sign_reminder";
    return {
      ...bookingNotice(booking, kind),
      once: String(milestonesOf(booking).findLastIndex((moment) => moment <= now)),
    };
  }
  if (now >= booking.endAt) {
    const completesAt = completionTime(booking.performanceAt, booking.endAt);
    return {
      ...bookingNotice(booking, "bookings.confirm_reminder", { completesAt }),
      once: "ended",
    };
  }
  const isSoon = now < booking.performanceAt && booking.performanceAt - now <= DAY;
  return isSoon && { ...bookingNotice(booking, "bookings.upcoming"), once: "soon" };
}

/** Does whatever the clock calls for, and returns when to look again. */
function runBookingTimer(ctx, id) {
  return transact(ctx, async (ctx) => {
    const booking = await lockBookingWithGig(ctx, id);
    const now = ctx.clock.now();
    if (systemMay(ctx, booking, "lapse")) {
      await tellParties(ctx, await callOff(ctx, booking, "lapse"), "bookings.lapsed");
      return undefined;
    }
    if (systemMay(ctx, booking, "complete")) {
      await markPerformed(ctx, booking, "complete");
      await tellParties(ctx, booking, "bookings.completed");
      return undefined;
    }
    if (booking.charging) return new Date(+now + AWAIT_CHARGE_MS);
    if (![...UNPAID_STATUSES, "confirmed"].includes(booking.status)) return undefined;

    // Even with nothing to say, the actions on offer change as the event starts.
    const reminder = reminderFor(booking, now);
    await (reminder ? notify(ctx, reminder) : announce(ctx, booking));
    return nextMilestone(booking, now);
  });
}

export default { "bookings.timer": runBookingTimer };
