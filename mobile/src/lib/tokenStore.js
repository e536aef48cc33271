import * as SecureStore from "expo-secure-store";

const KEY = "session-tokens";

// The keychain is too slow to read for every request.
let tokens = JSON.parse(SecureStore.getItem(KEY) ?? "null");

export const readTokens = () => tokens;

export function writeTokens(next) {
  tokens = next;
  SecureStore.setItem(KEY, JSON.stringify(next));
}
