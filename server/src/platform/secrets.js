import { randomBytes } from "node:crypto";
import { secrets } from "./tables.js";

/** Made once and kept in the database, so that every process of one marketplace shares it. */
export async function storedSecret(db, name) {
  const [{ value }] = await db
    .insert(secrets)
    .values({ name, value: randomBytes(32).toString("base64url") })
    .onConflictDoUpdate({ target: secrets.name, set: { name } })
    .returning();
  return value;
}
