import { after } from "node:test";
import { startMarketplace } from "./marketplace.js";

/** One marketplace for a whole test file, closed after its last test. */
export async function useMarketplace(options) {
  const market = await startMarketplace(options);
  after(() => market.close());
  return market;
}
