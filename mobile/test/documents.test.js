import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { files } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { api } from "../src/lib/api";
import { launch, visit } from "./support/app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

jest.mock("expo-file-system", () => {
  const files = new Map();
  function File(...parts) {
    const uri = parts.join("/");
    return {
      uri,
      create: () => files.set(uri, ""),
      write: (content) => files.set(uri, content),
      bytes: async () => files.get(uri),
      delete: () => files.delete(uri),
    };
  }
  return { files, File, Paths: { cache: "cache" } };
});

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    require("expo-file-system").files.set("printed.pdf", html);
    return { uri: "printed.pdf" };
  }),
}));

async function exportFromMenu(name) {
  fireEvent.press(await screen.findByRole("button", { name: "More actions" }));
  fireEvent.press(await screen.findByRole("menuitem", { name }));
}

test("an invoice is printed and shared under its number, and a failure to print is shown", async () => {
  await launch("organizer");
  const { items } = await api.get("/invoices");
  const { number, bookingId } = items.find(({ status }) => status === "paid");
  await visit(`/booking/${bookingId}`);

  await exportFromMenu("Invoice as PDF");
  const shared = `cache/${number}.pdf`;
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(shareAsync.mock.lastCall).toMatchObject([shared, { mimeType: "application/pdf" }]);
  expect([...files]).toEqual([[shared, expect.stringContaining(`<h1>Invoice ${number}</h1>`)]]);

  printToFileAsync.mockRejectedValueOnce(new Error("no space left"));
  await exportFromMenu("Contract as PDF");
  expect(await screen.findByText("The PDF could not be made. Try again.")).toBeTruthy();
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
