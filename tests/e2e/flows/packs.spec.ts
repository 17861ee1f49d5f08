import type { Page } from "@playwright/test";

import type { AppDriver } from "../support/AppDriver";
import { withPublishedEdit } from "../support/content";
import { expect, test } from "../support/fixtures";

async function downloadPack(app: AppDriver, page: Page) {
  await app.open("/preserves/monarch-point");
  await page.getByRole("button", { name: /^Download for offline/ }).click();
  await expect(page.getByRole("button", { name: "Saved offline" })).toBeVisible({
    timeout: 60_000,
  });
}

test("check 5: a newer release makes a pack stale until it is updated", async ({
  app,
  backend,
  page,
}) => {
  await downloadPack(app, page);
  const renamePreserve = (text: string) => text.replace(/^name: .*/m, "name: Monarch Dunes");

  await withPublishedEdit(
    backend,
    "preserves/monarch-point/preserve.yaml",
    renamePreserve,
    async () => {
      await app.restart("/saved?section=packs");
      await expect(page.getByText("Out of date")).toBeVisible();

      await page.getByRole("button", { name: "Update Monarch Dunes" }).click();

      await expect(page.getByText("Ready", { exact: true })).toBeVisible();
    },
  );
});

test("Map home draws the overview offline once a pack is installed", async ({ app, map, page }) => {
  await downloadPack(app, page);
  await app.goOffline();

  await app.restart("/");

  await expect(page.getByRole("button", { name: "Monarch Point" })).toBeVisible();
  await expect.poll(() => map.getLoadedTileCount()).toBeGreaterThan(0);
});
