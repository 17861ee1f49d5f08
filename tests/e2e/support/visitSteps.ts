import { expect, type Page } from "@playwright/test";
import type { PreserveBundle } from "@sassafras/shared/api";
import type { Visit } from "@sassafras/shared/visits/visit";

import { fetchResponse } from "./content";

/** Picks photoCount of the bundle's own photos in the open visit form, and waits for their import. */
export async function addPhotos(
  page: Page,
  apiUrl: string,
  bundle: PreserveBundle,
  photoCount: number,
): Promise<void> {
  const { photoUrls } = bundle.preserve;
  const files = await Promise.all(
    Array.from({ length: photoCount }, async (_, index) => {
      const response = await fetchResponse(apiUrl + photoUrls[index % photoUrls.length]);
      return {
        name: `${index}.jpg`,
        mimeType: "image/jpeg",
        buffer: Buffer.from(await response.arrayBuffer()),
      };
    }),
  );
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add photos" }).click();
  await (await fileChooser).setFiles(files);
  await expect(page.getByRole("button", { name: /^Remove photo/ })).toHaveCount(photoCount);
}

export async function selectPreserve(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: /^Preserve, / }).click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

export async function saveVisit(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Save visit" }).click();
  await expect(page.getByRole("button", { name: "Edit visit" })).toBeVisible();
}

/** Writes records to the preview's storage. The app reads them at its next launch. */
export async function storeVisits(
  page: Page,
  visits: (Partial<Visit> & { id: string })[],
): Promise<void> {
  await page.evaluate((records) => {
    for (const data of records) {
      localStorage.setItem(
        `storage:sassafras.visit.${data.id}`,
        JSON.stringify({ version: 1, data }),
      );
    }
  }, visits);
}
