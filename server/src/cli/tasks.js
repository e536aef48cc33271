import { once } from "node:events";
import { request } from "node:http";
import { Readable } from "node:stream";
import { json, text } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { addStaff } from "../accounts/staff.js";
import { dumpDatabase } from "../backups/dump.js";
import { auditLedger } from "../payments/audit.js";
import { connectToHolder, FolderInUse } from "../platform/database/folderLock.js";
import { describeRefusal, Refusal } from "../platform/errors.js";
import { describeError } from "../platform/logging.js";
import { OperatorError } from "../platform/settings.js";
import { withServer } from "./lifetimes.js";

// A backup holds the embedded database, so a reader that stalls is dropped.
const STALLED_READER_MS = 30_000;

const asJson = (value) => Readable.from(JSON.stringify(value));

async function addStaffOrExplain(ctx, login) {
  try {
    return { id: (await addStaff(ctx, login)).id };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { message, fields } = describeRefusal(error, ctx.t);
    const problems = Object.entries(fields ?? {}).map(([name, problem]) => `${name}: ${problem}`);
    throw new OperatorError(problems.join("\n") || message);
  }
}

// Each answers a stream, so that it reads the same from this process or from a running server.
const TASKS = {
  addStaff: async (ctx, login) => asJson(await addStaffOrExplain(ctx, login)),
  audit: async (ctx) => asJson(await auditLedger(ctx)),
  backup: async (ctx) => dumpDatabase(ctx.db),
};

/** Only one process can open the embedded database, so a server runs tasks for the others. */
export const answerTasks = (ctx) => async (incoming, response) => {
  try {
    const { name, input } = await json(incoming);
    const output = await TASKS[name](ctx, input);
    await pipeline(output, response.setTimeout(STALLED_READER_MS));
  } catch (error) {
    if (!response.headersSent) response.writeHead(400).end(describeError(error).message);
  }
};

async function askServer(inUse, task) {
  const socket = await connectToHolder(inUse.folder);
  if (!socket) throw inUse;
  const outgoing = request({ method: "POST", createConnection: () => socket });
  const [response] = await once(outgoing.end(JSON.stringify(task)), "response");
  if (response.statusCode === 200) return response;
  throw new OperatorError((await text(response)) || inUse.message);
}

export async function runTask(settings, name, input, consume) {
  const runHere = async ({ ctx }) => consume(await TASKS[name](ctx, input));
  try {
    return await withServer({ ...settings, logLevel: "silent" }, runHere);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    return consume(await askServer(error, { name, input }));
  }
}
