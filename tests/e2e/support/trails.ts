import type { Page } from "@playwright/test";
import type { LatLng } from "@sassafras/map";
import type { Position, PreserveBundle } from "@sassafras/shared/api";
import CheapRuler from "cheap-ruler";

import type { DeviceDriver } from "./DeviceDriver";
import { expect } from "./fixtures";
import { pressButton } from "./interactions";

export const HERON_RUN_MAP = "/preserves/heron-run/trail-map";
export const ruler = new CheapRuler(39.9, "meters");

const STEP_METERS = 40;
const STEP_MS = 25_000;

/** Waits for the sheet before and after, since Playwright would scroll a moving sheet into view. */
export async function expandSheet(page: Page): Promise<void> {
  await expect(page.getByRole("button", { name: "Show more" })).toBeInViewport();
  await pressButton(page, "Show more");
  await page.getByRole("button", { name: "Show less" }).hover();
}

/** The first line of the trail, in the direction that the publisher drew it. */
export function getTrailLine(bundle: PreserveBundle, trailName: string): Position[] {
  const { geometry } = bundle.trails.find((trail) => trail.name === trailName)!;
  return geometry.type === "LineString" ? geometry.coordinates : geometry.coordinates[0]!;
}

export function getPointAlong(line: Position[], meters: number): LatLng {
  const [lng, lat] = ruler.along(line, meters);
  return { lat, lng };
}

/** Today, since the sample's closures are dated from it. clockTime is in UTC. */
export function getTimeToday(clockTime: string): Date {
  return new Date(`${new Date().toISOString().slice(0, 10)}T${clockTime}:00Z`);
}

/** Walks to the end of line at walking speed on the page's clock, which must be installed. */
export async function walkAlong(page: Page, device: DeviceDriver, line: Position[]): Promise<void> {
  const stepCount = Math.ceil(ruler.lineDistance(line) / STEP_METERS);
  for (let step = 1; step <= stepCount; step++) {
    await device.moveTo(getPointAlong(line, step * STEP_METERS));
    await page.clock.fastForward(STEP_MS);
  }
}

/** Stands still until the off-trail warning has enough fixes. */
export async function waitForOffTrailWarning(page: Page): Promise<void> {
  await expect(async () => {
    await page.clock.fastForward(3000);
    await expect(page.getByText("You are off the trail.")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}
