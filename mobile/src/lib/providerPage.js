import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

export const client = "app";

export async function openProviderPage(url) {
  const result = await openAuthSessionAsync(url, "talentbooking://signed-in");
  // Android comes back through a link, which the router follows by itself.
  if (result.type === "success" && Platform.OS === "ios") {
    router.push(`/signed-in${new URL(result.url).search}`);
  }
}
