import Constants from "expo-constants";

const { extra, hostUri } = Constants.expoConfig;

// In development the API runs on the computer that serves the app's code.
export const serverAddress =
  extra.apiUrl ?? `http://${hostUri?.replace(/:\d+$/, "") ?? "localhost"}:${extra.apiPort}`;
