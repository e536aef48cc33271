import { translatorFor } from "./i18n.js";

/**
 * `ctx` is the first argument of every command and query: the server's services
 * (db, clock, settings, gateway, sockets, jobs, log), plus who is asking and in what language.
 */
export const contextFor = (services, user = null, language = user?.language ?? "en") =>
  Object.assign({}, services, { user, language, t: translatorFor(language) });

const DEADLOCK = "40P01";
const MAX_TRIES = 3;

/**
 * Runs `work` with a context whose `db` is a transaction. Inside another transaction it joins it.
 * Shadow `ctx` in the callback: on the embedded engine the outer handle would wait for ever.
 */
export async function transact(ctx, work, triesLeft = MAX_TRIES) {
  if (ctx.committed) return work(ctx);
  const committed = [];
  let result;
  try {
    result = await ctx.db.transaction((db) => work({ committed, ...ctx, db }));
  } catch (error) {
    if (error.cause?.code !== DEADLOCK || triesLeft === 1) throw error;
    return transact(ctx, work, triesLeft - 1);
  }
  for (const effect of committed) effect();
  return result;
}

/** Holds back an effect on the outside world until the data behind it is safe. */
export function afterCommit(ctx, effect) {
  if (ctx.committed) ctx.committed.push(effect);
  else effect();
}
