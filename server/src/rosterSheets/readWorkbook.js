import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { Refusal } from "../platform/errors.js";

const TIME_LIMIT_MS = 10_000;
const EXHAUSTED = ["ERR_WORKER_OUT_OF_MEMORY", "ABORT_ERR"];

/** A small workbook can describe billions of cells, so it is read in a thread that has limits. */
export async function readWorkbook(bytes) {
  const worker = new Worker(new URL("workbookWorker.js", import.meta.url), {
    workerData: bytes,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: 96 },
  });
  const [{ tables, isTooLarge }] = await once(worker, "message", {
    signal: AbortSignal.timeout(TIME_LIMIT_MS),
  })
    .catch((error) => [{ isTooLarge: EXHAUSTED.includes(error.code) }])
    .finally(() => worker.terminate());
  if (isTooLarge) throw new Refusal(413, "sheet_unpacks_too_large");
  if (!tables) throw new Refusal(400, "sheet_unreadable");
  return tables;
}
