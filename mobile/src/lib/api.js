import { nanoid } from "@reduxjs/toolkit";
import { freshAccessToken, renewAccessToken } from "./accessToken";
import { send } from "./http";
import { readTokens } from "./tokenStore";

const sendWith = (token, request) =>
  send({ ...request, headers: { ...request.headers, Authorization: token && `Bearer ${token}` } });

async function sendSignedIn(request) {
  const token = await freshAccessToken();
  try {
    return await sendWith(token, request);
  } catch (error) {
    if (error.status !== 401 || !token || !readTokens()) throw error;
    // A wrong device clock hides an expiry. If the session is really over, renewing ends it.
    return sendWith(await renewAccessToken(), request);
  }
}

const unansweredKeys = new Map();

/** A submission that got no clear answer keeps its key, so that trying again cannot do it twice. */
async function post(url, data = {}) {
  const submission = JSON.stringify([url, data]);
  const key = unansweredKeys.get(submission) ?? nanoid();
  unansweredKeys.set(submission, key);
  try {
    const headers = { "Idempotency-Key": key };
    const answer = await sendSignedIn({ method: "post", url, data, headers });
    unansweredKeys.delete(submission);
    return answer;
  } catch (error) {
    if (error.status < 500) unansweredKeys.delete(submission);
    throw error;
  }
}

const withoutBlanks = (params = {}) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value != null && value !== ""));

/** Paths are under /api. Each call resolves to the answer's body or throws an `ApiError`. */
export const api = {
  get: (url, params) => sendSignedIn({ url, params: withoutBlanks(params) }),
  post,
  put: (url, data = {}) => sendSignedIn({ method: "put", url, data }),
  patch: (url, data) => sendSignedIn({ method: "patch", url, data }),
  delete: (url, data) => sendSignedIn({ method: "delete", url, data }),
  request: sendSignedIn,
};
