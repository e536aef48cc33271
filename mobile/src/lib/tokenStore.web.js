const KEY = "session-tokens";

export const readTokens = () => JSON.parse(localStorage.getItem(KEY));

export const writeTokens = (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens));
