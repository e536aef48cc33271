import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { eventually } from "../support/processes.js";
import { remoteMarketplace, sendOverHttp, startingIn } from "../support/remoteMarketplace.js";

const FEE = 100_000;
const PATIENCE_MS = 120_000;

/** As the app does: a request with no clear answer is sent again, under the same key. */
function persistentSender(originNow, record) {
  return (request) => {
    const headers = { ...request.headers, "idempotency-key": randomUUID() };
    return eventually(async () => {
      const response = await sendOverHttp(originNow(), { ...request, headers });
      const isUnclear = response.statusCode >= 500 || response.body.includes("payment_in_progress");
      if (isUnclear) throw new Error(`${request.url} still answers ${response.body}`);
      record.answers += 1;
      return response;
    }, PATIENCE_MS);
  };
}

/** People who book, pay, cancel, perform and chat. `record` has all that the server acknowledged. */
export async function createTraffic(originNow) {
  const record = { bookings: [], messages: [], answers: 0 };
  const market = remoteMarketplace(originNow, persistentSender(originNow, record));
  const [organizer, agent] = await Promise.all([market.organizer(), market.representative()]);
  const act = await market.managedAct(agent, { commissionPct: 20 });
  const chat = await market.book({ organizer, act, amount: FEE });
  record.bookings.push({ id: chat.id, outcome: "confirmed" });
  const performances = [];
  let isRunning = true;

  async function payThenCancel(inDays, refund, outcome) {
    const { id } = await market.book({ organizer, act, amount: FEE, gigFields: { inDays } });
    // A repeat may be told that it is already cancelled. The outcome is verified either way.
    await organizer.attempt.post(`/bookings/${id}/cancel`, { refund });
    record.bookings.push({ id, outcome });
  }

  // Time passes while the server is down, so a gig may start before it has been paid for.
  async function payThenPerform() {
    const gigFields = startingIn(10);
    const booking = await market.book({ organizer, act, amount: FEE, gigFields }).catch((error) => {
      if (Date.now() < gigFields.startAt) throw error;
    });
    if (!booking) return;
    const confirm = async () => {
      await sleep(Math.max(0, gigFields.startAt - Date.now() + 50));
      await organizer.post(`/bookings/${booking.id}/confirm-performed`);
      record.bookings.push({ id: booking.id, outcome: "performed" });
    };
    performances.push(confirm());
  }

  let socket;
  async function sendMessage() {
    const message = {
      threadId: chat.threadId,
      clientTempId: randomUUID(),
      text: `Message ${record.messages.length}`,
    };
    await eventually(async () => {
      if (!socket?.connected) socket = await market.connect(organizer);
      const answer = await socket.timeout(5000).emitWithAck("message:send", message);
      if (answer.error) throw new Error(answer.error.message);
    }, PATIENCE_MS);
    record.messages.push(message.text);
    await sleep(50);
  }

  const activities = [
    () => payThenCancel(3, 55_000, "cancelledLate"),
    () => payThenCancel(30, 105_000, "cancelledEarly"),
    payThenPerform,
    payThenPerform,
    sendMessage,
  ];
  const repeating = activities.map(async (activity) => {
    while (isRunning) await activity();
  });

  return {
    record,
    organizer,
    act,
    threadId: chat.threadId,
    /** Waits for some answers, however slow the machine, so that a fault meets work under way. */
    async flow() {
      const enough = record.answers + 10 + Math.random() * 70;
      while (record.answers < enough) await sleep(Math.random() * 20);
    },
    async finish() {
      isRunning = false;
      await Promise.all(repeating);
      await Promise.all(performances);
      market.disconnectAll();
    },
  };
}
