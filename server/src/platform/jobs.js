import { and, eq, inArray, lte, not, sql } from "drizzle-orm";
import { newId } from "./columns.js";
import { afterCommit } from "./context.js";
import { insertAll, statement } from "./statements.js";
import { jobs } from "./tables.js";

const POLL_MS = 500;
const LEASE_MS = 5000;
const MAX_RUNNING = 8;
const MAX_RUNNING_BULK = 1;
const MAX_BACKOFF_MS = 10 * 60_000;

const upsertJobs = insertAll(jobs, (insert) =>
  insert.onConflictDoUpdate({
    target: [jobs.kind, jobs.subjectId],
    set: { runAt: sql`excluded.run_at`, failures: 0, lease: null },
  }),
);

const claimDue = statement(({ db, clock }, { lease, until, room, bulkRoom, bulkKinds }) => {
  const isBulk = sql`${jobs.kind} = any(string_to_array(${bulkKinds}, ' '))`;
  const due = (condition, limit) =>
    db
      .select({ kind: jobs.kind, subjectId: jobs.subjectId })
      .from(jobs)
      .where(and(lte(jobs.runAt, clock.now()), condition))
      .orderBy(jobs.runAt)
      .limit(limit)
      .for("update", { skipLocked: true });
  const claimed = sql`select * from ${due(not(isBulk), room)} usual
    union all select * from ${due(isBulk, bulkRoom)} bulk`;
  return db
    .update(jobs)
    .set({ lease, runAt: until })
    .where(sql`(${jobs.kind}, ${jobs.subjectId}) in (${claimed})`)
    .returning();
});

const stillOurs = ({ kind, subjectId, lease }) =>
  and(eq(jobs.kind, kind), eq(jobs.subjectId, subjectId), eq(jobs.lease, lease));

const finishJob = statement(({ db }, job) => db.delete(jobs).where(stillOurs(job)));

const postponeJob = statement(({ db }, job) =>
  db
    .update(jobs)
    .set({ runAt: job.runAt, failures: job.failures, lease: null })
    .where(stillOurs(job)),
);

/** Sets jobs `{ kind, subjectId, runAt }`, due now by default. A kind has one job for each subject. */
export async function schedule(ctx, ...wanted) {
  if (wanted.length === 0) return;
  const now = ctx.clock.now();
  const rows = wanted.map(({ runAt = now, ...job }) => ({ ...job, runAt }));
  await upsertJobs(ctx, rows);
  if (rows.some(({ runAt }) => runAt <= now)) afterCommit(ctx, ctx.wakeJobs);
}

/** Marks a handler that works for many users. These take turns, and hold up no request or payout. */
export const bulk = (handler) => Object.assign((...call) => handler(...call), { isBulk: true });

/**
 * Runs due jobs, sharing them with other processes through short leases. A job runs at least once,
 * so a handler `(ctx, subjectId)` checks the state again. It may return the Date to run next.
 */
export function createJobRunner(ctx, handlers) {
  const running = new Map();
  let timer;
  let polling;
  let pollAgain = false;

  const bulkKinds = Object.keys(handlers).filter((kind) => handlers[kind].isBulk);
  const later = (milliseconds) => new Date(+ctx.clock.now() + milliseconds);

  async function run(job) {
    const postpone = (runAt, failures) => postponeJob(ctx, { ...job, runAt, failures });
    try {
      const next = await handlers[job.kind](ctx, job.subjectId);
      await (next instanceof Date ? postpone(next, 0) : finishJob(ctx, job));
    } catch (err) {
      ctx.log.warn(
        { err, job: job.kind, subjectId: job.subjectId },
        "job failed and will be retried",
      );
      await postpone(later(Math.min(MAX_BACKOFF_MS, 1000 * 2 ** job.failures)), job.failures + 1);
    }
  }

  const logFault = (err) => ctx.log.error({ err }, "the job runner could not reach the database");

  async function startDue() {
    if (running.size > 0) {
      const leases = [...running.keys()].map((job) => job.lease);
      await ctx.db
        .update(jobs)
        .set({ runAt: later(LEASE_MS) })
        .where(and(lte(jobs.runAt, later(LEASE_MS / 2)), inArray(jobs.lease, leases)));
    }
    const runningBulk = [...running.keys()].filter(({ kind }) => bulkKinds.includes(kind)).length;
    const claim = {
      lease: newId(),
      until: later(LEASE_MS),
      room: MAX_RUNNING - (running.size - runningBulk),
      bulkRoom: MAX_RUNNING_BULK - runningBulk,
      bulkKinds: bulkKinds.join(" "),
    };
    for (const job of await claimDue(ctx, claim)) {
      const finished = run(job)
        .catch(logFault)
        .finally(() => {
          running.delete(job);
          wake();
        });
      running.set(job, finished);
    }
  }

  function wake() {
    if (!timer) return;
    pollAgain = Boolean(polling);
    polling ??= startDue()
      .catch(logFault)
      .finally(() => {
        polling = null;
        if (pollAgain) wake();
      });
  }

  return {
    wake,
    start() {
      timer ??= setInterval(wake, POLL_MS);
      wake();
    },
    /** Resolves once no job is due or running. */
    async runDue() {
      for (;;) {
        await polling;
        const wasIdle = running.size === 0;
        await startDue();
        if (wasIdle && running.size === 0 && !polling) return;
        await Promise.all(running.values());
      }
    },
    async stop() {
      clearInterval(timer);
      timer = undefined;
      await polling;
      await Promise.all(running.values());
    },
  };
}
