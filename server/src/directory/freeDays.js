import { addDays, MAX_EVENT_DAYS } from "@talent-booking/domain/time";
import { and, eq } from "drizzle-orm";
import { availabilityOn } from "../availability/labels.js";
import { found, invalidField } from "../platform/errors.js";
import { firstRow } from "../platform/statements.js";
import { talents } from "../talent/tables.js";

const publishedActOn = firstRow(({ db }, { talentId, ...days }) =>
  db
    .select({ availability: availabilityOn(talents.id, days) })
    .from(talents)
    .where(and(eq(talents.id, talentId), eq(talents.published, true))),
);

/** Whether a published act is free on all of an event's days. It never says why not. */
export async function checkDays(ctx, talentId, { firstDay, lastDay = firstDay }) {
  if (lastDay < firstDay) throw invalidField("lastDay", "endBeforeStart");
  if (lastDay > addDays(firstDay, MAX_EVENT_DAYS))
    throw invalidField("lastDay", "eventTooLong", { max: MAX_EVENT_DAYS });
  const act = await publishedActOn(ctx, { talentId, firstDay, lastDay });
  return { free: found(act).availability === "free" };
}
