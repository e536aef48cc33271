import { emailAddress, registrationSchema } from "@talent-booking/domain/schemas/accounts";
import { and, eq } from "drizzle-orm";
import { transact } from "../platform/context.js";
import { conflict } from "../platform/errors.js";
import { createUser } from "./passwords.js";
import { identities } from "./tables.js";
import { findUserByEmail } from "./users.js";

async function joinOrCreateUser(ctx, claims) {
  const email = emailAddress.safeParse(claims.email).data;
  if (!email) throw conflict("provider_gave_no_address");
  const emailVerified = claims.email_verified === true;

  const existing = await findUserByEmail(ctx, email);
  if (!existing) {
    const name = registrationSchema.shape.displayName.safeParse(claims.name).data;
    return createUser(ctx, { email, emailVerified, displayName: name ?? email.split("@")[0] });
  }
  const mayJoin = existing.emailVerified && emailVerified && existing.role !== "support";
  if (!mayJoin) throw conflict("address_not_proved");
  return existing.id;
}

/** The id of the user that a provider's claims stand for. A first visit joins or opens an account. */
export function userOfIdentity(ctx, claims) {
  const { iss: issuer, sub: subject } = claims;
  return transact(ctx, async (ctx) => {
    const [known] = await ctx.db
      .select()
      .from(identities)
      .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)));
    if (known) return known.userId;
    const userId = await joinOrCreateUser(ctx, claims);
    await ctx.db.insert(identities).values({ issuer, subject, userId }).onConflictDoNothing();
    return userId;
  });
}
