import { TEST_NUMBERS } from "./marketplace.js";

const FAILING = [TEST_NUMBERS.declinedCard.replaceAll(" ", ""), TEST_NUMBERS.failingAccount];

/**
 * A gateway with its own books, which misbehaves on demand. `fault(operation)` is asked before each
 * call and answers "unreachable" (nothing happens), "lost" (it happens, unanswered), "refused",
 * a promise to wait for, or nothing.
 */
export function unreliableGateway() {
  const outcomes = new Map();

  const faulty = (operation, perform) => async (input) => {
    const fault = await gateway.fault(operation);
    if (fault === "unreachable") throw new Error("The gateway is unreachable");
    const answer = perform(input, fault === "refused");
    if (fault === "lost") throw new Error("The gateway's answer was lost");
    return answer;
  };

  const moving = (operation) =>
    faulty(operation, (order, isRefused) => {
      const known = outcomes.get(order.key);
      if (known?.status === "succeeded" || (known && operation === "charge")) return known;
      const fails = isRefused || FAILING.includes(order.cardToken ?? order.accountToken);
      const outcome = {
        ...order,
        operation,
        ref: `ref ${order.key}`,
        status: fails ? "failed" : "succeeded",
      };
      outcomes.set(order.key, outcome);
      return outcome;
    });

  const save = async (number) => ({ token: number, last4: number.slice(-4) });

  const gateway = {
    name: "unreliable",
    fault: () => undefined,
    saveCard: save,
    saveAccount: save,
    charge: moving("charge"),
    transfer: moving("transfer"),
    refund: moving("refund"),
    lookup: faulty("lookup", (key) => outcomes.get(key) ?? null),
    /** The money that really moved for one booking, as `[operation, amount]`. */
    moved: (bookingId) =>
      [...outcomes.values()]
        .filter(({ key, status }) => key.startsWith(bookingId) && status === "succeeded")
        .map(({ operation, amount }) => [operation, amount]),
  };
  return gateway;
}
