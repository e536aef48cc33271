import { act, configure, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { openScreen } from "../../src/lib/navigation";
import { hideToast } from "../../src/lib/overlays";
import { queryClient } from "../../src/lib/queryClient";
import { beginSession, endSession } from "../../src/lib/session";
import { accountApi } from "../../src/services/accountApi";
import { storeRestored } from "../../src/store";

configure({ asyncUtilTimeout: 60_000 });

// A pending clean-up of the cache would keep Jest from exiting.
queryClient.setQueryDefaults([], { gcTime: Infinity });
queryClient.setDefaultOptions({
  ...queryClient.getDefaultOptions(),
  mutations: { gcTime: Infinity },
});

/** Waits until nothing on screen is still loading. */
export const settled = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

/** Starts the app on its real routes, as one of the demo's users or with no role signed out. */
export async function launch(role) {
  await storeRestored;
  if (role) beginSession(await accountApi.signInAsDemo(role));
  render(<ExpoRoot context={getMockContext("./src/app")} location="/" />);
  await screen.findByRole("button", { name: role ? "Open menu" : "Create account" });
  await settled();
}

export async function visit(path) {
  await act(async () => openScreen(path));
  await settled();
}

let errors;

beforeEach(() => {
  errors = [];
  jest.spyOn(console, "error").mockImplementation((...parts) => {
    // A real server answers, and animations end, in their own time.
    if (!/not wrapped in act/.test(parts[0])) errors.push(parts.join(" "));
  });
});

afterEach(async () => {
  await act(async () => {
    endSession({ byChoice: true });
    hideToast();
  });
  expect(errors).toEqual([]);
});
