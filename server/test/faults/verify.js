import assert from "node:assert/strict";
import { readGatewayBooks } from "../support/folderGateway.js";

// For a fee of 100000 with 20% commission, worked out by hand.
const EXPECTED = {
  confirmed: { status: "confirmed", moved: ["charge 105000"] },
  performed: { status: "paid_out", moved: ["charge 105000", "transfer 20000", "transfer 80000"] },
  cancelledEarly: { status: "cancelled", moved: ["charge 105000", "refund 105000"] },
  cancelledLate: {
    status: "cancelled",
    moved: ["charge 105000", "refund 55000", "transfer 10000", "transfer 40000"],
  },
};

async function everyItem(person, path) {
  const items = [];
  let cursor = "";
  do {
    const page = await person.get(`${path}?limit=100${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** The gateway moved exactly what the acknowledged bookings call for, and nothing besides. */
export function verifyMoney({ record }, gatewayFolder) {
  const moved = readGatewayBooks(gatewayFolder).movements.map(
    ({ key, operation, amount }) => `${key.split(":")[0]} ${operation} ${amount}`,
  );
  const owed = record.bookings.flatMap(({ id, outcome }) =>
    EXPECTED[outcome].moved.map((movement) => `${id} ${movement}`),
  );
  assert.deepEqual(moved.sort(), owed.sort());
  return moved.length;
}

export async function verifyRecords({ record, organizer, threadId }) {
  const bookings = await everyItem(organizer, "/bookings");
  const statuses = new Map(bookings.map(({ id, status }) => [id, status]));
  for (const { id, outcome } of record.bookings) {
    assert.equal(statuses.get(id), EXPECTED[outcome].status, `booking ${id}`);
  }

  const numbers = (await everyItem(organizer, "/invoices")).map(({ number }) =>
    Number(number.slice(4)),
  );
  assert.deepEqual(
    numbers.sort((a, b) => a - b),
    numbers.map((_, index) => index + 1),
  );

  const messages = await everyItem(organizer, `/threads/${threadId}/messages`);
  const typed = messages
    .filter(({ senderId }) => senderId === organizer.id)
    .map(({ text }) => text);
  assert.deepEqual(typed.reverse(), record.messages);
}
