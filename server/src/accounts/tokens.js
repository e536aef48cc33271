import { createSigner, createVerifier } from "fast-jwt";

const ACCESS_SECONDS = 15 * 60;

/** Signs and reads our tokens. `use` keeps a token made for one purpose from serving another. */
export function createTokens(secret, clock) {
  const sign = createSigner({ key: secret, algorithm: "HS256", noTimestamp: true });
  // Expiry is judged below, by the injected clock.
  const verify = createVerifier({ key: secret, algorithms: ["HS256"], ignoreExpiration: true });
  const nowInSeconds = () => Math.floor(clock.now() / 1000);

  const issue = (use, claims, seconds) =>
    sign({ ...claims, use, ...(seconds && { exp: nowInSeconds() + seconds }) });

  /** The token's claims, or null if it is forged, expired or made for another use. */
  function read(use, token) {
    try {
      const claims = verify(token);
      return claims.use === use && !(claims.exp <= nowInSeconds()) ? claims : null;
    } catch {
      return null;
    }
  }

  return { issue, read, issueAccess: (userId) => issue("access", { sub: userId }, ACCESS_SECONDS) };
}
