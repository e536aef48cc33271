import { randomUUID } from "node:crypto";
import argon2 from "argon2";
import { conflict, Refusal } from "../platform/errors.js";
import { limitFailures } from "../platform/rateLimits.js";
import { users } from "./tables.js";
import { findUserByEmail } from "./users.js";

const GUESSES_PER_ADDRESS = { name: "password", max: 20, seconds: 900 };

// Of OWASP's equivalent settings for Argon2id, the one with least memory: each worker thread keeps it.
const COST = { memoryCost: 7 * 1024, timeCost: 5, parallelism: 1 };

// Keyboards differ in how they encode an accented letter.
export const hashPassword = (password) => argon2.hash(password.normalize("NFKC"), COST);

let decoyHash;

export async function createUser(ctx, { password, ...account }) {
  const [user] = await ctx.db
    .insert(users)
    .values({
      language: ctx.language,
      ...account,
      passwordHash: password && (await hashPassword(password)),
      createdAt: ctx.clock.now(),
    })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) throw conflict("email_taken");
  return user.id;
}

/** The id of the user with this address and password. An unknown address takes as long as a wrong password. */
export function checkPassword(ctx, { email, password }) {
  return limitFailures(ctx, GUESSES_PER_ADDRESS, email, async () => {
    const user = await findUserByEmail(ctx, email);
    const hash = user?.passwordHash ?? (await (decoyHash ??= hashPassword(randomUUID())));
    if (!(await argon2.verify(hash, password.normalize("NFKC")))) {
      throw new Refusal(401, "wrong_credentials");
    }
    return user.id;
  });
}
