import type { Page } from "@playwright/test";

import { expect, test } from "../support/fixtures";

const REGION_CENTER = { lat: 39.95, lng: -75.17 };

async function getRowLines(page: Page) {
  const rows = page.getByTestId("preserve-row");
  await expect(rows.first()).toBeVisible();
  return (await rows.allInnerTexts()).map((text) => text.trim().split("\n"));
}

test("check 1: Near me shows pins and a list sorted by miles", async ({ app, device, page }) => {
  await device.setState({ position: REGION_CENTER });
  await app.open();

  await page.getByRole("button", { name: "Near me" }).click();

  const rowLines = await getRowLines(page);
  const miles = rowLines.map((lines) => Number(/^(\d+\.\d) mi$/.exec(lines[2]!)![1]));
  expect(miles.length).toBeGreaterThan(1);
  expect(miles).toEqual([...miles].sort((first, second) => first - second));
  expect(Math.max(...miles)).toBeLessThanOrEqual(40);
  await expect(page.getByRole("button", { name: rowLines[0]![0], exact: true })).toBeInViewport();
});

test("check 2: denied location centers the region and focuses the zip field", async ({
  app,
  device,
  map,
  page,
}) => {
  await device.setState({ locationPromptAnswer: "denied" });
  await app.open();
  await expect(page.getByRole("button", { name: "Monarch Point" })).toBeInViewport();

  await expect(page.getByLabel("Search by zip code")).toBeFocused();
  const { bounds } = await map.getViewport();
  expect((bounds.west + bounds.east) / 2).toBeCloseTo(REGION_CENTER.lng, 0);

  await page.keyboard.type("1234");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toContainText("Enter a 5-digit zip code.");
});

test("check 3: Browse filters by birding, in A to Z order", async ({ app, page }) => {
  await app.open();
  await page.getByRole("button", { name: "Browse by name" }).click();
  await expect(page.getByRole("heading", { name: "14 preserves" })).toBeVisible();

  await page.getByRole("checkbox", { name: "Birding" }).click();

  await expect(page.getByTestId("preserve-row")).toHaveCount(13);
  const names = (await getRowLines(page)).map(([name]) => name!);
  expect(names).not.toContain("Ringing Stone Woods");
  expect(names).toEqual([...names].sort((first, second) => first.localeCompare(second)));
});

test("a second launch shows its content while the server hangs", async ({ app, device, page }) => {
  await app.open("/browse");
  await expect.poll(async () => (await device.listFiles()).length).toBe(14);
  await expect(page.getByRole("heading", { name: "14 preserves" })).toBeVisible();
  await app.hangRequests();

  await app.restart();

  await expect(page.getByRole("heading", { name: "14 preserves" })).toBeVisible();
});
