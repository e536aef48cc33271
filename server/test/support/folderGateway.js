import { randomUUID } from "node:crypto";
import {
  appendFileSync,
  existsSync,
  linkSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";

const WORKS_BY_NUMBER = {
  4242424242424242: true,
  4000000000000002: false,
  "000123456789": true,
  "000111111116": false,
};

const readJson = (file) => JSON.parse(readFileSync(file));

/** The settings that make a server use this gateway, with its books in `folder`. */
export const folderGatewayEnv = (folder, delayMs = 0) => ({
  PAYMENT_GATEWAY: fileURLToPath(import.meta.url),
  GATEWAY_FOLDER: folder,
  GATEWAY_DELAY_MS: String(delayMs),
});

/** Every movement of money, and the key of every request for one, repeats included. */
export function readGatewayBooks(folder) {
  const files = readdirSync(folder).filter((name) => name.endsWith(".json"));
  return {
    movements: files
      .map((name) => readJson(join(folder, name)))
      .filter(({ status }) => status === "succeeded"),
    requests: readFileSync(join(folder, "requests"), "utf8").split("\n").filter(Boolean),
  };
}

/** A gateway module whose books, like a real provider's, outlive the server and its database. */
export default function createFolderGateway(
  { GATEWAY_FOLDER: folder, GATEWAY_DELAY_MS } = process.env,
) {
  mkdirSync(folder, { recursive: true });
  appendFileSync(join(folder, "requests"), "");
  const fileOf = (key) => join(folder, `${encodeURIComponent(key)}.json`);
  const lookup = async (key) => (existsSync(fileOf(key)) ? readJson(fileOf(key)) : null);
  const travel = () => sleep(Math.random() * GATEWAY_DELAY_MS);

  // Linking is atomic, so of two processes with one key only the first is recorded.
  function recordFirst(outcome) {
    const draft = join(folder, randomUUID());
    writeFileSync(draft, JSON.stringify(outcome));
    try {
      linkSync(draft, fileOf(outcome.key));
    } catch (error) {
      if (error.code !== "EEXIST") throw error;
    }
    rmSync(draft);
  }

  async function move(operation, { key, amount, currency }, works) {
    await travel();
    appendFileSync(join(folder, "requests"), `${key}\n`);
    const status = works ? "succeeded" : "failed";
    const outcome = { operation, key, amount, currency, status, ref: randomUUID() };
    if (works || operation === "charge") recordFirst(outcome);
    await travel();
    return (await lookup(key)) ?? outcome;
  }

  const save = async (number) =>
    Object.hasOwn(WORKS_BY_NUMBER, number)
      ? { token: WORKS_BY_NUMBER[number] ? "works" : "fails", last4: number.slice(-4) }
      : null;

  return {
    name: "folder",
    saveCard: save,
    saveAccount: save,
    charge: (order) => move("charge", order, order.cardToken === "works"),
    transfer: (order) => move("transfer", order, order.accountToken === "works"),
    refund: (order) => move("refund", order, true),
    lookup,
  };
}
