import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { api } from "../src/lib/api";
import { fireNotification } from "../src/lib/pushService";
import { beginSession } from "../src/lib/session";
import { readTokens, writeTokens } from "../src/lib/tokenStore";
import { accountApi } from "../src/services/accountApi";
import { launch, visit } from "./support/app";

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

const tokenExpiringIn = (seconds) =>
  `e30.${btoa(JSON.stringify({ exp: Date.now() / 1000 + seconds }))}.unsigned`;

test("the demo's one-tap sign-in leads Home, and keeps the token in the keychain", async () => {
  await launch();
  await press(/Try as an organizer/);
  expect(await screen.findByRole("tab", { name: "Gigs" })).toBeTruthy();
  expect(screen.queryByRole("tab", { name: "Discover" })).toBeNull();
  expect(SecureStore.getItem("session-tokens")).toContain(readTokens().refreshToken);
});

test("a new representative signs up, puts off the optional steps, and reaches Home", async () => {
  await launch();
  const email = `agent-${Platform.OS}@example.com`;
  const session = await accountApi.register({
    email,
    password: "a long password",
    displayName: "Sam",
  });
  await act(async () => beginSession(session));
  await press(/Representative/, "radio");
  await press("Continue");
  fireEvent.changeText(await screen.findByLabelText("Agency name"), "North Star");
  await press("Continue");
  await screen.findByText("Add your first act");
  await press("Later");
  await screen.findByText("Step 4 of 4");
  await press("Later");
  expect(await screen.findByRole("tab", { name: "Discover" })).toBeTruthy();
  expect(await api.get("/me")).toMatchObject({ role: "representative", agencyName: "North Star" });
});

test("a pushed notification shows, and a tap opens its subject", async () => {
  await launch("talent");
  const subject = { type: "payments" };
  await act(async () => fireNotification({ title: "Payout sent", body: "$800", subject }));
  await press(/Payout sent/);
  expect(await screen.findByRole("heading", { name: "Payments" })).toBeTruthy();
});

test("a token near its end is renewed early, once for all callers", async () => {
  await launch("talent");
  const { refreshToken } = readTokens();
  writeTokens({ token: tokenExpiringIn(30), refreshToken });
  const users = await act(() => Promise.all([api.get("/me"), api.get("/me")]));
  expect(users.map(({ role }) => role)).toEqual(["talent", "talent"]);
  expect(readTokens().refreshToken).not.toBe(refreshToken);
});

test("a session that the server refuses returns to Welcome", async () => {
  await launch("talent");
  writeTokens({ token: tokenExpiringIn(600), refreshToken: "revoked" });
  await act(() => expect(api.get("/me")).rejects.toMatchObject({ status: 401 }));
  await waitFor(() => screen.getByRole("button", { name: "Create account" }));
  expect(readTokens()).toBeNull();
});

async function pick(label, wallClock) {
  await press(label);
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    "change",
    { type: "set" },
    new Date(`${wallClock}Z`),
  );
  // Jest draws a sheet inside the screen that it covers, where it counts as hidden.
  if (Platform.OS === "ios")
    fireEvent.press(screen.getByText("Done", { includeHiddenElements: true }));
}

test("the native pickers enter venue time, and an early end is the next day", async () => {
  await launch("organizer");
  await visit("/gig/new");
  await pick("Date", "2037-06-12T12:00");
  await pick("Start time", "2037-01-01T22:00");
  await pick("End time", "2037-01-01T02:00");
  expect(screen.getByText("Fri, Jun 12, 2037 · 10:00 PM–2:00 AM CDT")).toBeTruthy();
});
