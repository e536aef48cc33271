import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { MINUTE } from "@talent-booking/domain/time";
import { assertHas, assertRefused } from "./support/assertions.js";
import { startMailbox } from "./support/mailbox.js";
import { startSignInProvider } from "./support/signInProvider.js";
import { useMarketplace } from "./support/useMarketplace.js";

const [mailbox, provider] = await Promise.all([startMailbox(), startSignInProvider()]);
const market = await useMarketplace({
  env: { RATE_LIMITS: "on", SMTP_URL: mailbox.url, OIDC_PROVIDERS: provider.setting },
});
after(() => Promise.all([mailbox.close(), provider.close()]));

const post = market.signedOut.attempt.post;
const NEW_PASSWORD = "a brand new password";

async function mailTo(email, subject) {
  await market.runJobs();
  return mailbox.take(email, subject);
}

async function resetCodeFor(email) {
  await post("/auth/forgot-password", { email });
  return (await mailTo(email, /^Reset/)).code;
}

const reset = (email, code) =>
  post("/auth/reset-password", { email, code, password: NEW_PASSWORD });

async function verifiedPerson() {
  const person = await market.newcomer();
  await person.post("/me/verify-email", { code: (await mailTo(person.email)).code });
  return person;
}

describe("mailed codes", () => {
  test("signing up mails a code that verifies the address, typed with or without spaces", async () => {
    const person = await market.newcomer();
    const { code } = await mailTo(person.email, /^Verify/);
    assert.equal(person.emailVerified, false);
    await person.post("/me/verify-email", { code: `${code.slice(0, 4)} ${code.slice(4)}` });
    assert.equal((await person.get("/me")).emailVerified, true);
  });

  test("mail is in the user's language, and a new code replaces the old", async () => {
    const person = await market.newcomer();
    const old = await mailTo(person.email);
    await person.patch("/me", { language: "es" });
    await person.post("/me/verification-code");
    const { subject, code } = await mailTo(person.email);
    assert.equal(subject, "Verifica tu correo de Talent Booking");
    await assertRefused(person.attempt.post("/me/verify-email", { code: old.code }), 400);
    await person.post("/me/verify-email", { code });
  });

  test("a reset changes the password once, and signs other devices out", async () => {
    const { email, password, refreshToken } = await market.newcomer();
    const code = await resetCodeFor(email);
    assert.equal((await reset(email, code)).body.user.email, email);
    await assertRefused(reset(email, code), 400);
    await assertRefused(post("/auth/refresh", { refreshToken }), 401);
    await assertRefused(post("/auth/sign-in", { email, password }), 401);
    assert.equal((await post("/auth/sign-in", { email, password: NEW_PASSWORD })).status, 200);
  });

  test("a code dies after five wrong guesses or 30 minutes, and has one purpose", async () => {
    const { email } = await market.newcomer();
    await assertRefused(reset(email, (await mailTo(email, /^Verify/)).code), 400);

    const guessedAt = await resetCodeFor(email);
    await Promise.all([1, 2, 3, 4, 5].map((guess) => reset(email, String(guess))));
    assert.match((await assertRefused(reset(email, guessedAt), 400)).fields.code, /wrong or/);

    const forgotten = await resetCodeFor(email);
    await market.goTo(market.clock.now(), 30 * MINUTE);
    await assertRefused(reset(email, forgotten), 400);
  });

  test("an unknown address gets the same answers and no mail; any address, five codes an hour", async () => {
    const email = "nobody@example.com";
    for (let request = 0; request < 5; request++) {
      assert.equal((await post("/auth/forgot-password", { email })).status, 200);
    }
    await assertRefused(post("/auth/forgot-password", { email }), 429);
    await market.runJobs();
    assert.equal(mailbox.messages.filter(({ to }) => to === email).length, 0);
  });
});

describe("social sign-in", () => {
  const newIdentity = (claims) => ({
    sub: randomUUID(),
    email: `${randomUUID()}@example.com`,
    email_verified: true,
    name: "Ana Ruiz",
    ...claims,
  });

  async function visitProvider(claims, client = "app") {
    provider.claims = claims;
    const { url, ticket } = (await post("/auth/social/start", { provider: "local", client })).body;
    const redirect = await fetch(url, { redirect: "manual" });
    const { search } = new URL(redirect.headers.get("location"));
    const { location } = (await market.signedOut.attempt.get(`/auth/social/callback${search}`))
      .headers;
    const answer = Object.fromEntries(new URL(location, market.url).searchParams);
    return { url, location, ticket, answer };
  }

  const finish = ({ ticket, answer }) => post("/auth/social/finish", { ticket, answer });
  const signInAs = async (claims) => finish(await visitProvider(claims));

  test("the providers are listed without their secrets", async () => {
    const { providers } = await market.signedOut.get("/config");
    assert.deepEqual(providers, [{ id: "local", name: "Local ID" }]);
  });

  test("a first visit opens an account, and the same identity returns to it", async () => {
    const identity = newIdentity();
    const visit = await visitProvider(identity);
    assert.match(visit.url, /code_challenge_method=S256/);
    assert.match(visit.location, /^talentbooking:\/\/signed-in\?/);
    const { user } = (await finish(visit)).body;
    assertHas(user, {
      email: identity.email,
      emailVerified: true,
      displayName: "Ana Ruiz",
      role: null,
    });
    assert.equal((await signInAs({ ...identity, email: "new@example.com" })).body.user.id, user.id);
  });

  test("an answer is useless with another ticket, or when the user said no", async () => {
    const [theirs, mine] = [await visitProvider(newIdentity()), await visitProvider(newIdentity())];
    const stolenCode = { ...mine.answer, code: theirs.answer.code };
    const denial = { state: mine.answer.state, error: "access_denied" };
    for (const answer of [theirs.answer, stolenCode, denial]) {
      await assertRefused(finish({ ticket: mine.ticket, answer }), 401, "social_sign_in_failed");
    }
  });

  test("it joins an existing account only when both sides verified the address", async () => {
    const [verified, unverified] = [await verifiedPerson(), await market.newcomer()];
    const refusals = [
      { email: unverified.email },
      { email: verified.email, email_verified: false },
    ];
    for (const claims of refusals) {
      await assertRefused(signInAs(newIdentity(claims)), 409, "address_not_proved");
    }
    const joined = await signInAs(newIdentity({ email: verified.email.toUpperCase() }));
    assert.equal(joined.body.user.id, verified.id);
  });

  test("someone who used another's address loses the account when its owner resets it", async () => {
    const squatter = newIdentity({ email_verified: false });
    assert.equal((await signInAs(squatter)).status, 200);
    await reset(squatter.email, await resetCodeFor(squatter.email));
    await assertRefused(signInAs(squatter), 409, "address_not_proved");
  });

  test("a provider that shares no address is refused with the reason", async () => {
    await assertRefused(signInAs({ sub: randomUUID() }), 409, "provider_gave_no_address");
  });
});
