import axios from "axios";
import { hasNetwork, serverAnswers } from "./connection";
import { i18n } from "./i18n";
import { serverUrl } from "./serverUrl";

const http = axios.create({ baseURL: serverUrl("/api"), timeout: 30_000 });

/** `status` is undefined when the server gave no answer. */
export class ApiError extends Error {
  constructor(response) {
    const { message, ...details } = response?.data?.error ?? {};
    super(message ?? i18n.t(response ? "errors.server" : "offline.title"));
    Object.assign(this, details, { status: response?.status, isOffline: !response });
  }
}

/** Sends one request, with no session, and resolves to the answer's body. */
export async function send({ headers, ...request }) {
  if (!hasNetwork()) throw new ApiError();
  try {
    const { data } = await http.request({
      ...request,
      headers: { "Accept-Language": i18n.language, ...headers },
    });
    serverAnswers.set(true);
    return data;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    serverAnswers.set(Boolean(error.response));
    throw new ApiError(error.response);
  }
}
