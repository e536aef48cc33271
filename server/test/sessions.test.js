import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE } from "@talent-booking/domain/time";
import { assertRefused } from "./support/assertions.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace({ env: { RATE_LIMITS: "on" } });
const { signedOut } = market;

const signIn = ({ email, password }) =>
  signedOut.attempt.post("/auth/sign-in", { email, password });
const refresh = (refreshToken) => signedOut.attempt.post("/auth/refresh", { refreshToken });
const whoIs = (token) =>
  signedOut.attempt.get("/me", undefined, { authorization: `Bearer ${token}` });

test("an address is one account, whatever its case and spaces", async () => {
  const { id, password } = await market.newcomer({ email: "Bookings@Example.com " });
  const again = { email: "bookings@example.com", password, displayName: "Twin" };
  await assertRefused(signedOut.attempt.post("/auth/register", again), 409, "email_taken");
  assert.equal((await signIn({ email: " BOOKINGS@example.com", password })).body.user.id, id);
});

test("a token lasts 15 minutes, and a refresh token is no access token", async () => {
  const { token, refreshToken } = (await signIn(await market.newcomer())).body;
  await assertRefused(whoIs(refreshToken), 401);
  await market.goTo(market.clock.now(), 14 * MINUTE);
  assert.equal((await whoIs(token)).status, 200);
  await market.goTo(market.clock.now(), MINUTE + 1000);
  await assertRefused(whoIs(token), 401);
  assert.equal((await whoIs((await refresh(refreshToken)).body.token)).status, 200);
});

test("a refresh whose answer was lost can be repeated, until its successor is used", async () => {
  const { refreshToken: first } = await market.newcomer();
  await refresh(first);
  const { refreshToken: second } = (await refresh(first)).body;
  assert.equal((await refresh(second)).status, 200);
  await assertRefused(refresh(first), 401);
});

test("signing out ends that device's session and no other", async () => {
  const person = await market.newcomer();
  const otherDevice = (await signIn(person)).body;
  await signedOut.post("/auth/sign-out", { refreshToken: person.refreshToken });
  await assertRefused(refresh(person.refreshToken), 401);
  assert.equal((await refresh(otherDevice.refreshToken)).status, 200);
});

test("twenty wrong passwords pause sign-in for that address alone", async () => {
  const [person, other] = [await market.newcomer(), await market.newcomer()];
  for (let guess = 0; guess < 20; guess++) {
    await assertRefused(
      signIn({ ...person, password: `guess ${guess}` }),
      401,
      "wrong_credentials",
    );
  }
  await assertRefused(signIn(person), 429, "too_fast");
  assert.equal((await signIn(other)).status, 200);
});

test("with no mail server and no providers, neither is offered", async () => {
  const { mail, providers } = await signedOut.get("/config");
  assert.deepEqual({ mail, providers }, { mail: false, providers: [] });
  const request = signedOut.attempt.post("/auth/forgot-password", { email: "a@example.com" });
  await assertRefused(request, 409, "mail_off");
});
