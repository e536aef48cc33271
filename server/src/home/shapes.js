import * as z from "zod";
import { bookingRowShape } from "../bookings/shapes.js";
import { pageShape } from "../platform/paging.js";
import { SUBJECT_TYPES } from "./needs.js";

const needShape = z.object({
  id: z.string(),
  kind: z.enum(Object.keys(SUBJECT_TYPES)),
  subject: z.object({ type: z.string(), id: z.string() }),
  talentId: z.string().nullable(),
  stageName: z.string().nullable(),
  title: z.string().nullable().describe("The event, the agency, or an account's last four digits"),
  amount: z.number().nullable(),
  currency: z.string().nullable(),
  dueAt: z.date().nullable(),
  version: z.number().optional(),
  count: z.number().optional(),
  commissionPct: z.number().optional(),
});

export const needsShape = pageShape(needShape).extend({ total: z.number() });

export const needsByActShape = pageShape(z.object({ talentId: z.string(), count: z.number() }));

export const homeShape = z.object({
  needs: needsShape,
  bookings: z.object({ upcoming: z.number(), awaiting: z.number() }),
  pendingOffers: z.number(),
  unreadChats: z.number(),
  paid: z
    .array(z.object({ currency: z.string(), amount: z.number() }))
    .describe("Paid out to the acts, or paid by the organizer less refunds, in each currency"),
  nextUp: z.array(bookingRowShape),
});
