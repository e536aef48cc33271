// Stand-ins for the phone's native modules. Everything else in these tests is the real thing.
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-av", () => ({ Audio: {}, Video: "Video", ResizeMode: {} }));

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return { getItem: (key) => keychain.get(key), setItem: (key, value) => keychain.set(key, value) };
});

jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const expoConfig = { scheme: "talentbooking", extra: { apiUrl: process.env.TEST_API_URL } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "US" }],
  getCalendars: () => [{ timeZone: "America/New_York" }],
}));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(0),
    measureItemLayout: sized(120),
  };
});
