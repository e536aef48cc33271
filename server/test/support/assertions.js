import assert from "node:assert/strict";

/** Awaits a call made through `attempt`, checks how it was refused, and returns the error. */
export async function assertRefused(attempt, status, code) {
  const { status: actual, body } = await attempt;
  assert.equal(actual, status, JSON.stringify(body));
  if (code) assert.equal(body.error.code, code);
  return body.error;
}

/** Checks only the properties that `expected` names. */
export function assertHas(actual, expected) {
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((key) => [key, actual?.[key]])),
    expected,
  );
}

/** The statuses of calls made at the same moment, in ascending order. */
export const statusesOf = async (attempts) =>
  (await Promise.all(attempts)).map(({ status }) => status).sort();
