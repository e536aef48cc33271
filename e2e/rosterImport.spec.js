import { readFile } from "node:fs/promises";
import {
  button,
  expect,
  expectAccessible,
  field,
  tap,
  test,
  text,
  toast,
} from "./support/index.js";

async function chooseFile(page, content, from = "Choose a file") {
  const chooser = page.waitForEvent("filechooser");
  await tap(page, from);
  await (
    await chooser
  ).setFiles({ name: "acts.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}

const namesOn = async (agent) =>
  (await agent.get("/roster")).items.map(({ talent }) => talent.stageName).sort();

const SHEET = `Our acts

Artist;Does;Home city;Min fee;Max fee;Commission;Phone
Tin Roof;Band;Memphis;1.200,00;2.000,00;12,5%;555 0100
Moth;DJ;Springfield;;;10;
Heckle;Comedian;Boston, MA;;;65;`;

test("an agent corrects a column, answers which city, and imports the good rows", async ({
  market,
  openAs,
}) => {
  const agent = await market.representative();
  const page = await openAs(agent, "/roster/import");
  await chooseFile(page, SHEET);
  await expect(button(page, "Import")).toBeDisabled();
  await tap(page, "Choose columns");
  await field(page, "Does").selectOption({ label: "Category" });
  await tap(page, "Done");

  await expect(page.getByTestId("line-4")).toContainText("$1,200–2,000");
  await expect(page.getByTestId("line-6")).toContainText("Commission “65”: Enter 50 or less.");
  await expect(text(page, "Not imported: Phone")).toBeVisible();
  await expectAccessible(page);
  await tap(page.getByTestId("line-5"), "Choose the city");
  await tap(page.getByRole("dialog"), /Springfield, Illinois/);
  await expect(page.getByTestId("line-5")).toContainText("Springfield, Illinois, US");
  expect(await namesOn(agent)).toEqual([]);

  await tap(page, "Import 2 acts");
  await expect(text(page, "This row was left out")).toBeVisible();
  await tap(page, "Open roster");
  await expect(text(page, "Tin Roof")).toBeVisible();
  expect(await namesOn(agent)).toEqual(["Moth", "Tin Roof"]);
});

test("the export, edited and imported again, updates its act", async ({ market, openAs }) => {
  const agent = await market.representative();
  await market.managedAct(agent, { stageName: "Señor Ñandú" });
  const page = await openAs(agent, "/roster/import");
  const download = page.waitForEvent("download");
  await tap(page, /Export your roster/);
  const exported = await readFile(await (await download).path(), "utf8");
  expect(exported).toMatch(/^\ufeffStage name/);

  await chooseFile(page, "");
  await expect(text(page, "This file has no acts in it.")).toBeVisible();
  await chooseFile(page, exported, "Another file");
  await expect(page.getByTestId("line-2")).toContainText("Unchanged");
  await chooseFile(page, exported.replace("20%", "25%"), "Another file");
  await expect(page.getByTestId("line-2")).toContainText("Changes: Commission");
  await tap(page, "Import 1 act");
  await expect(toast(page)).toContainText("1 act imported");
  await expect(page).toHaveURL(/\/roster$/);
  expect((await agent.get("/roster")).items).toMatchObject([{ commissionPct: 25 }]);
});
