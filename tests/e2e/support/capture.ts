import { readFile } from "node:fs/promises";
import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { expect, type Page, type TestInfo } from "@playwright/test";

import { REPOSITORY_DIRECTORY } from "./previewExport";

const SETTLE_TIMEOUT_MS = 4000;
const MIN_TARGET_SIZE = 44;
const LARGE_SCREEN = { width: 390, height: 844 };
const SMALL_SCREEN = { width: 320, height: 568 };
const CONTACT_SHEET_SIZE = { width: 1500, height: 900 };

/** Ordered so that each step changes only the size or the color scheme. */
const ALL_VARIANTS = [
  { name: "light-390", colorScheme: "light", size: LARGE_SCREEN },
  { name: "dark-390", colorScheme: "dark", size: LARGE_SCREEN },
  { name: "dark-320", colorScheme: "dark", size: SMALL_SCREEN },
  { name: "light-320", colorScheme: "light", size: SMALL_SCREEN },
] as const;
const VARIANTS = ALL_VARIANTS.filter(({ name }) =>
  name.includes(process.env.SCREENSHOT_VARIANT ?? ""),
);

/** These rules describe the structure of a web page, which a phone screen does not have. */
const WEB_PAGE_RULES = [
  "region",
  "landmark-one-main",
  "page-has-heading-one",
  "document-title",
  "scrollable-region-focusable",
];

function isLoading(): boolean {
  const isImageLoading = (image: HTMLImageElement) => !image.complete && image.loading !== "lazy";
  return (
    [...document.images].some(isImageLoading) ||
    [...document.querySelectorAll("[data-loading]")].some((map) => map.checkVisibility())
  );
}

/** Waits for two equal frames with nothing loading. A loading state times out and is kept as is. */
async function takeSettledScreenshot(page: Page, filePath: string): Promise<void> {
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  const takeScreenshot = () => page.screenshot({ path: filePath, animations: "disabled" });
  let previousImage = await takeScreenshot();
  while (Date.now() < deadline) {
    const wasLoading = await page.evaluate(isLoading);
    const image = await takeScreenshot();
    if (!wasLoading && image.equals(previousImage)) return;
    previousImage = image;
  }
}

async function findViolations(page: Page): Promise<string[]> {
  // The legacy mode runs in the page itself, where the default opens a second page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await axe.disableRules(WEB_PAGE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

/** Describes each visible control that is narrower or lower than minSize. Runs in the page. */
function findSmallTargets(minSize: number): string[] {
  const selector =
    "button, a, input, textarea, [role=button], [role=checkbox], [role=switch], [role=tab]";
  return [...document.querySelectorAll(selector)].flatMap((control) => {
    // The trail map itself gives each of its markers a full target.
    if (control.closest('[aria-label^="Trail map of"] .map-marker')) return [];
    const { width, height } = control.getBoundingClientRect();
    if (!control.checkVisibility() || Math.round(Math.min(width, height)) >= minSize) return [];
    return `${control.ariaLabel ?? control.textContent}: ${width} x ${height}`;
  });
}

async function writeContactSheet(page: Page, imagePaths: string[], filePath: string) {
  const images = await Promise.all(imagePaths.map((imagePath) => readFile(imagePath, "base64")));
  const sheet = await page.context().browser()!.newPage({ viewport: CONTACT_SHEET_SIZE });
  const tags = images.map(
    (data, index) =>
      `<img width="${VARIANTS[index]!.size.width}" src="data:image/png;base64,${data}">`,
  );
  await sheet.setContent(
    `<!doctype html><body style="display:flex;align-items:start;gap:12px;width:max-content;margin:0;padding:12px;background:#888">${tags.join("")}`,
  );
  await sheet.locator("body").screenshot({ path: filePath });
  await sheet.close();
}

/**
 * Writes screenshots/AREA/NAME/VARIANT.png for each variant, and all of them side by side as
 * screenshots/AREA/NAME.png. An axe violation or a small touch target fails the test, which
 * still runs to its end.
 */
export async function captureScreen(page: Page, testInfo: TestInfo, name: string): Promise<void> {
  const area = path.basename(testInfo.file).replace(/\..*/, "");
  const directory = path.join(REPOSITORY_DIRECTORY, "screenshots", area, name);
  const getImagePath = (variant: { name: string }) => path.join(directory, `${variant.name}.png`);

  for (const variant of VARIANTS) {
    await page.setViewportSize(variant.size);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await takeSettledScreenshot(page, getImagePath(variant));
    const smallTargets = await page.evaluate(findSmallTargets, MIN_TARGET_SIZE);
    expect.soft(smallTargets, `small targets on ${name}, ${variant.name}`).toEqual([]);
    if (variant.size === LARGE_SCREEN) {
      expect.soft(await findViolations(page), `axe on ${name}, ${variant.name}`).toEqual([]);
    }
  }
  await page.setViewportSize(LARGE_SCREEN);
  await page.emulateMedia({ colorScheme: "light" });
  await writeContactSheet(page, VARIANTS.map(getImagePath), `${directory}.png`);
}
