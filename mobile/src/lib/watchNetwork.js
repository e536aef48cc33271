import NetInfo from "@react-native-community/netinfo";
import { serverUrl } from "./serverUrl";

NetInfo.configure({
  reachabilityUrl: serverUrl("/api/health"),
  reachabilityTest: async (response) => response.ok,
});

export const watchNetwork = (report) =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
