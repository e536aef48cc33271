import { and, eq, exists, getTableColumns, sql } from "drizzle-orm";
import { announce, notify } from "../notifications/notify.js";
import { newId } from "../platform/columns.js";
import { transact } from "../platform/context.js";
import { conflict, Refusal } from "../platform/errors.js";
import { schedule } from "../platform/jobs.js";
import { statement } from "../platform/statements.js";
import { recordChange } from "../roster/activity.js";
import { mayActFor, requireAct } from "../talent/authority.js";
import { tokenize } from "./gateways.js";
import { payoutAccounts, transfers } from "./tables.js";

const accountsOf = (ctx, holderId) =>
  and(eq(payoutAccounts.holderId, holderId), eq(payoutAccounts.gateway, ctx.gateway.name));

const isApproved = (approved) => eq(payoutAccounts.approved, approved);

/** A column: the id of the account that a holder's money goes to, or null. */
export const payoutAccountIdOf = (ctx, holderId) =>
  sql`(select ${payoutAccounts.id} from ${payoutAccounts} where ${and(accountsOf(ctx, holderId), isApproved(true))})`;

const failedTransfers = (db) =>
  db
    .select({ key: transfers.key })
    .from(transfers)
    .where(
      and(
        eq(transfers.holderId, payoutAccounts.holderId),
        eq(transfers.accountId, payoutAccounts.id),
        sql`${transfers.status} = 'failed'`,
      ),
    );

/** The accounts of every act that the user may act for, and an agency's own. */
export const listPayoutAccounts = statement(({ db, user, gateway }) => {
  const heldBy = (holder) =>
    db
      .select({ ...getTableColumns(payoutAccounts), hasFailed: exists(failedTransfers(db)) })
      .from(payoutAccounts)
      .where(and(holder, eq(payoutAccounts.gateway, gateway.name)));
  return heldBy(mayActFor(user, payoutAccounts.holderId)).unionAll(
    heldBy(eq(payoutAccounts.holderId, user.id)),
  );
});

const accountRows = statement(({ db }, { holderId, gateway }) =>
  db
    .select()
    .from(payoutAccounts)
    .where(and(eq(payoutAccounts.holderId, holderId), eq(payoutAccounts.gateway, gateway))),
);

/** The account in use, and any that waits for the act's owner. */
export async function getPayoutAccounts(ctx, holderId, gateway = ctx.gateway.name) {
  const accounts = await accountRows(ctx, { holderId, gateway });
  return {
    current: accounts.find(({ approved }) => approved) ?? null,
    proposed: accounts.find(({ approved }) => !approved) ?? null,
  };
}

/** A new id each time: it is how a failed transfer tells that there is something new to try. */
async function storeAccount(ctx, details) {
  const row = { ...details, id: newId() };
  const [account] = await ctx.db
    .insert(payoutAccounts)
    .values(row)
    .onConflictDoUpdate({
      target: [payoutAccounts.holderId, payoutAccounts.gateway, payoutAccounts.approved],
      set: row,
    })
    .returning();
  if (account.approved) {
    await dropProposedAccount(ctx, account.holderId);
    await schedule(ctx, { kind: "payments.account-saved", subjectId: account.holderId });
  }
  return account;
}

export const dropProposedAccount = (ctx, holderId) =>
  ctx.db
    .delete(payoutAccounts)
    .where(and(eq(payoutAccounts.holderId, holderId), isApproved(false)));

/** For an act that has just gained an owner: its payouts wait until they confirm the account. */
export const holdAccountForApproval = (ctx, talentId) =>
  ctx.db
    .update(payoutAccounts)
    .set({ approved: false })
    .where(eq(payoutAccounts.holderId, talentId));

export async function saveAgencyAccount(ctx, { accountNumber }) {
  const saved = await tokenize(ctx, "saveAccount", "accountNumber", accountNumber);
  return transact(ctx, (ctx) =>
    storeAccount(ctx, { ...saved, holderId: ctx.user.id, approved: true }),
  );
}

/** A representative's choice for an act that has an owner waits for that owner. */
export async function saveActAccount(ctx, talentId, { accountNumber }) {
  await requireAct(ctx, talentId);
  const saved = await tokenize(ctx, "saveAccount", "accountNumber", accountNumber);
  return transact(ctx, async (ctx) => {
    const { ownerUserId } = await requireAct(ctx, talentId, { lock: true });
    const approved = !ownerUserId || ownerUserId === ctx.user.id;
    const account = await storeAccount(ctx, { ...saved, holderId: talentId, approved });
    if (approved) {
      await recordChange(ctx, talentId, "account");
      await announce(ctx, { talentId });
    } else
      await notify(ctx, {
        to: { talentId },
        kind: "payments.account_proposed",
        subject: { type: "payments", id: talentId },
        values: { last4: account.last4 },
      });
    return account;
  });
}

/** The owner answers for the very account that they were shown. */
export function answerProposedAccount(ctx, talentId, { accountId, approve }) {
  return transact(ctx, async (ctx) => {
    const act = await requireAct(ctx, talentId, { lock: true });
    if (act.ownerUserId !== ctx.user.id) throw new Refusal(403, "owner_only");
    const { proposed } = await getPayoutAccounts(ctx, talentId);
    if (proposed?.id !== accountId) throw conflict("account_changed");
    await (approve
      ? storeAccount(ctx, { ...proposed, approved: true })
      : dropProposedAccount(ctx, talentId));
    await notify(ctx, {
      to: { talentId },
      kind: approve ? "payments.account_approved" : "payments.account_rejected",
      subject: { type: "payments", id: talentId },
      values: { act: act.stageName, last4: proposed.last4 },
    });
  });
}
