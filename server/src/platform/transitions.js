import { decide } from "@talent-booking/domain/states/machine";
import { conflict, Refusal } from "./errors.js";

/** The status that `action` leads to, or the refusal that the state table gives. `noun` is the record's kind. */
export function requireTransition(ctx, { table, noun }, action, record, actor) {
  const { to, refusal } = decide(table, action, record, actor, ctx.clock.now());
  if (refusal === "not_allowed") throw new Refusal(403, refusal);
  if (refusal === "wrong_state")
    throw conflict(refusal, { state: ctx.t(`states:${noun}.${record.status}`) });
  if (refusal) throw conflict(refusal);
  return to;
}
