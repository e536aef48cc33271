import AsyncStorage from "@react-native-async-storage/async-storage";
import { accountApi } from "../services/accountApi";
import { client, openProviderPage } from "./providerPage";

const TICKET_KEY = "social-sign-in-ticket";

/** The ticket is stored because the app may be closed, or the page left, before the user returns. */
export async function leaveForProvider(provider) {
  const { url, ticket } = await accountApi.startSocialSignIn({ provider, client });
  await AsyncStorage.setItem(TICKET_KEY, ticket);
  await openProviderPage(url);
}

export async function returnFromProvider(answer) {
  const ticket = (await AsyncStorage.getItem(TICKET_KEY)) ?? "";
  await AsyncStorage.removeItem(TICKET_KEY);
  return accountApi.finishSocialSignIn({ ticket, answer });
}
