import { Refusal } from "./errors.js";

const MAX_DEPTH = 10;

const isContainer = (value) =>
  typeof value === "object" && value !== null && !Buffer.isBuffer(value);

const exceeds = (value, depth) =>
  isContainer(value) && (depth === 0 || Object.values(value).some((v) => exceeds(v, depth - 1)));

/** A preValidation hook. A body nested thousands deep would overflow the stack of whatever read it. */
export async function refuseDeepNesting({ body }) {
  if (exceeds(body, MAX_DEPTH)) throw new Refusal(400, "malformed_request");
}
