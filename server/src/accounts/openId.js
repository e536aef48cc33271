import * as openId from "openid-client";
import { found, Refusal } from "../platform/errors.js";

const TICKET_SECONDS = 15 * 60;
const TIMEOUT_SECONDS = 10;

const providerNamed = (ctx, id) =>
  found(ctx.settings.oidcProviders.find((provider) => provider.id === id));

async function discover(ctx, { id, issuer, clientId, clientSecret }) {
  try {
    return await openId.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      timeout: TIMEOUT_SECONDS,
      execute: issuer.startsWith("http:") ? [openId.allowInsecureRequests] : [],
    });
  } catch (err) {
    ctx.log.warn({ err, provider: id }, "a sign-in provider did not answer");
    throw new Refusal(503, "provider_unavailable");
  }
}

/**
 * The provider's sign-in page, and a ticket for the app to keep. The ticket holds the PKCE
 * verifier, so the code that comes back through a link is of no use to anyone else.
 */
export async function startAuthorization(ctx, { provider, client, callbackUrl }) {
  const configuration = await discover(ctx, providerNamed(ctx, provider));
  const verifier = openId.randomPKCECodeVerifier();
  const state = `${client}.${openId.randomState()}`;
  const nonce = openId.randomNonce();
  const url = openId.buildAuthorizationUrl(configuration, {
    redirect_uri: callbackUrl,
    scope: "openid email profile",
    code_challenge: await openId.calculatePKCECodeChallenge(verifier),
    code_challenge_method: "S256",
    state,
    nonce,
  });
  const secrets = { provider, callbackUrl, verifier, state, nonce };
  return { url: url.href, ticket: ctx.tokens.issue("social", { secrets }, TICKET_SECONDS) };
}

/** Trades the provider's answer for its claims about the user. */
export async function finishAuthorization(ctx, { ticket, answer }) {
  const secrets = ctx.tokens.read("social", ticket)?.secrets;
  if (!secrets) throw new Refusal(401, "social_sign_in_failed");
  const configuration = await discover(ctx, providerNamed(ctx, secrets.provider));
  try {
    const tokens = await openId.authorizationCodeGrant(
      configuration,
      new URL(`${secrets.callbackUrl}?${new URLSearchParams(answer)}`),
      {
        pkceCodeVerifier: secrets.verifier,
        expectedState: secrets.state,
        expectedNonce: secrets.nonce,
      },
    );
    const claims = tokens.claims();
    // The standard lets a provider keep the address out of the ID token.
    if (claims.email) return claims;
    const profile = await openId.fetchUserInfo(configuration, tokens.access_token, claims.sub);
    return { ...profile, ...claims };
  } catch (err) {
    ctx.log.info({ err, provider: secrets.provider }, "a social sign-in was refused");
    throw new Refusal(401, "social_sign_in_failed");
  }
}
