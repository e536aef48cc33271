import { ROLES } from "@talent-booking/domain/schemas/accounts";
import { contextFor } from "../platform/context.js";
import { Refusal } from "../platform/errors.js";
import { requestedLanguage } from "../platform/i18n.js";
import { findActiveUser } from "./users.js";

export const ORGANIZERS = ["organizer"];
export const TALENT_SIDE = ["talent", "representative"];
export const REPRESENTATIVES = ["representative"];
export const STAFF = ["support"];
/** Includes users who have not chosen a role yet. */
export const APP_USERS = [...ROLES, null];
export const ANY_USER = [...APP_USERS, ...STAFF];

export const bearerToken = (headers) => headers.authorization?.match(/^Bearer (.+)$/i)?.[1];

/** The account is read on every call, so that a deleted one fails at once. */
export async function authenticate(services, token) {
  const claims = services.tokens.read("access", token);
  const user = claims && (await findActiveUser(services, claims.sub));
  if (!user) throw new Refusal(401, "not_signed_in");
  return { user, expiresAt: new Date(claims.exp * 1000) };
}

/** An onRequest hook. A route needs one of the app's three roles unless its config says `public` or lists `roles`. */
export const guardRoutes = (services) => async (request) => {
  const language = requestedLanguage(request.headers["accept-language"]);
  request.ctx = contextFor(services, null, language);
  const { public: isPublic, roles = ROLES } = request.routeOptions.config;
  if (isPublic) return;

  const { user } = await authenticate(services, bearerToken(request.headers));
  request.ctx = contextFor(services, user, language);
  if (!roles.includes(user.role))
    throw new Refusal(403, user.role ? "not_allowed" : "onboarding_needed");
};
