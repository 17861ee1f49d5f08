import type { Page } from "@playwright/test";

import { withPublishedEdit } from "../support/content";
import { expect, test } from "../support/fixtures";
import { pressButton } from "../support/interactions";

const WEST_CHESTER = { lat: 39.96, lng: -75.6 };

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole("heading", { name })
    .evaluate((heading) => heading.scrollIntoView({ block: "center" }));
}

test.beforeEach(async ({ page }) => {
  const noon = new Date();
  noon.setUTCHours(17, 0, 0, 0);
  await page.clock.install({ time: noon });
});

test("Map home", async ({ app, capture, device, page }) => {
  await device.setState({ position: WEST_CHESTER });
  await app.open();
  await pressButton(page, "Teal Landing Preserve");
  await capture("map-card");
  await pressButton(page, "Near me");
  await capture("map-near-me");
});

test("Map home without location", async ({ app, capture, device, page }) => {
  await device.setState({ locationPromptAnswer: "denied" });
  await app.open();
  await pressButton(page, "Near me");
  await page.getByLabel("Search by zip code").fill("1234");
  await pressButton(page, "Search");
  await capture("map-denied");
  await app.open("/zip/08332");
  await capture("zip-results");
  await app.open("/zip/00000");
  await capture("zip-not-found");
});

test("first launch without a server", async ({ app, capture }) => {
  await app.hangRequests();
  await app.open("/browse");
  await capture("browse-loading");
  await app.goOffline();
  await capture("browse-error");
  await app.open("/");
  await capture("map-error");
});

test("Browse", async ({ app, capture, device, page }) => {
  await device.setState({ position: WEST_CHESTER });
  await app.open();
  await pressButton(page, "Browse by name");
  await page.getByRole("checkbox", { name: "Birding" }).click();
  await capture("browse");
  await page.getByLabel("Filter preserves").fill("bluebells");
  await capture("browse-species-match");
  await page.getByLabel("Filter preserves").fill("volcano");
  await capture("browse-empty");
});

test("Preserve detail", async ({ app, capture, page }) => {
  await app.open("/preserves/heron-run");
  await pressButton(page, "Favorite");
  await capture("preserve");
  await scrollToHeading(page, "Trails");
  await capture("preserve-trails");
  await scrollToHeading(page, "Plan your visit");
  await capture("preserve-parking");
  await page.getByRole("button", { name: /^Great blue heron/i }).click();
  await capture("species");
  await app.open("/saved");
  await capture("favorites");
  await app.open("/about");
  await capture("about");
  await app.open("/preserves/removed");
  await capture("not-found");
});

test("a long name, and photos that cannot load", async ({ app, backend, capture, page }) => {
  const name = "The Upper Perkiomen Valley Headwaters and Grassland Bird Conservation Area";
  const rename = (text: string) => text.replace(/^name: .*/m, `name: ${name}`);
  await withPublishedEdit(backend, "preserves/teal-landing/preserve.yaml", rename, async () => {
    await app.open("/zip/08332");
    await expect(page.getByText(name)).toBeAttached();
    await capture("list-long-name");
    await app.goOffline();
    await page.getByText(name).click();
    await capture("preserve-long-name-offline");
  });
});

test("a preserve without photos", async ({ app, capture, page }) => {
  await page.route("**/feed/preserves/teal-landing.json", async (route) => {
    const response = await route.fetch();
    const bundle = await response.json();
    Object.assign(bundle.preserve, { photos: [], photoUrls: [] });
    await route.fulfill({ response, json: bundle });
  });
  await app.open("/preserves/teal-landing");
  await expect(page.getByRole("heading", { name: "Teal Landing Preserve" })).toBeVisible();
  await capture("preserve-without-photos");
});

test("recovery", async ({ app, capture, page }) => {
  await app.open();
  // Browse normalizes its filter while it renders, so this injects an unexpected error there.
  const originalNormalize = await page.evaluateHandle(() => String.prototype.normalize);
  await page.evaluate(() => void Reflect.deleteProperty(String.prototype, "normalize"));
  await pressButton(page, "Browse by name");
  await page.waitForFunction(() => document.body.innerText.includes("Something went wrong."));
  await originalNormalize.evaluate(
    (value) => void Reflect.set(String.prototype, "normalize", value),
  );
  await capture("recovery");
});

test("offline packs", async ({ app, backend, capture, page }) => {
  await app.open("/saved");
  await capture("favorites-empty");
  await page.getByRole("tab", { name: "Offline packs" }).click();
  await capture("packs-empty");

  for (const preserveId of ["monarch-point", "millrace-pond"]) {
    await app.open(`/preserves/${preserveId}`);
    await pressButton(page, /^Download for offline/);
    await page.getByRole("button", { name: "Saved offline" }).waitFor({ timeout: 90_000 });
  }
  await page.route("**/files/*.zip", (route) => route.abort());
  await app.open("/preserves/bluebell-bottoms");
  await pressButton(page, /^Download for offline/);
  await page.getByRole("button", { name: /^Retry download/ }).waitFor();
  await capture("preserve-download-failed");

  const editHours = (text: string) => text.replace(/^hours: .*/m, "hours: Most days");
  await withPublishedEdit(backend, "preserves/millrace-pond/preserve.yaml", editHours, async () => {
    await page.route("**/files/*.zip", () => {});
    await app.goOnline("cellular");
    await app.open("/preserves/heron-run");
    await pressButton(page, /^Download for offline/);
    await capture("cellular-confirmation");
    await pressButton(page, "Use cellular data");
    await capture("preserve-downloading");
    await pressButton(page, "Back");
    await page.getByRole("tab", { name: "Saved" }).click();
    await page.getByRole("tab", { name: "Offline packs" }).click();
    await capture("packs");
  });
});
