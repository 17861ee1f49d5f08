import { appendFile, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { getTimes } from "suncalc";

import { fetchBundle } from "../support/content";
import { expect, test } from "../support/fixtures";
import { pressButton } from "../support/interactions";
import {
  expandSheet,
  getPointAlong,
  getTimeToday,
  getTrailLine,
  HERON_RUN_MAP,
  ruler,
  waitForOffTrailWarning,
  walkAlong,
} from "../support/trails";

test.use({ deviceSettings: { heading: { degrees: 250, isReliable: true } } });

test("legend and trails", async ({ app, backend, capture, device, map, page }) => {
  const ridge = getTrailLine(await fetchBundle(backend.apiUrl, "heron-run"), "Ridge Trail");
  await page.clock.install({ time: getTimeToday("17:00") });
  await device.moveTo(getPointAlong(ridge, 900));
  await app.open(HERON_RUN_MAP);
  await expandSheet(page);
  await pressButton(page, /^Download for offline/);
  await expect(page.getByRole("button", { name: "Saved offline" })).toBeVisible();
  await app.restart();
  await capture("overview");

  const grayscale = await page.addStyleTag({ content: "html { filter: grayscale(1) }" });
  await capture("grayscale");
  await grayscale.evaluate((element) => element.parentNode?.removeChild(element));

  await map.press(getPointAlong(ridge, 280));
  await expect(page.getByRole("group", { name: "Trails here" })).toBeVisible();
  await capture("overlapping-trails");
  await pressButton(page, "Back to legend");
  await pressButton(page, /^Ridge Trail,/);
  await capture("trail-selected");
  await pressButton(page, "Back to legend");
  await expandSheet(page);
  await capture("legend-expanded");
  await pressButton(page, "Ledge Trail, Closed");
  await capture("trail-closed");
  await pressButton(page, "Back to legend");
  await expandSheet(page);
  await pressButton(page, /^Lookout Ledge/);
  await capture("place");
  await pressButton(page, "Where am I");
  await capture("where-am-i");
});

test("a walk", async ({ app, backend, capture, device, page }) => {
  const bundle = await fetchBundle(backend.apiUrl, "heron-run");
  const line = ruler.lineSliceAlong(0, 1200, getTrailLine(bundle, "Ridge Trail"));
  const end = line.at(-1)!;
  const { sunset } = getTimes(getTimeToday("17:00"), bundle.preserve.lat, bundle.preserve.lng);
  await page.clock.install({ time: sunset!.getTime() - 58 * 60_000 });
  await device.moveTo(getPointAlong(line, 0));
  await app.open(HERON_RUN_MAP);
  await pressButton(page, "Start walk");
  await walkAlong(page, device, line);
  await capture("recording");
  await pressButton(page, "Back to parking");
  await capture("guidance");

  await walkAlong(page, device, [end, ruler.destination(end, 120, 0)]);
  await waitForOffTrailWarning(page);
  await page.clock.fastForward("10:00");
  await capture("warnings");

  await pressButton(page, "Finish walk");
  await pressButton(page, "Finish");
  await expect(page.getByRole("button", { name: "Save visit" })).toBeVisible();
  await app.restart("/visits");
  await capture("walk-not-logged");
  await pressButton(page, "Log this walk");
  await pressButton(page, "Save visit");
  await capture("walk-in-visit");
});

test("without a position, a pack or access", async ({ app, backend, capture, device, page }) => {
  const noticesPath = path.join(backend.contentDirectory, "notices.csv");
  const notices = await readFile(noticesPath);
  await appendFile(noticesPath, "teal-landing,,closure,The entrance road is flooded.,,\n");
  await backend.publish();
  await device.setState({ locationPromptAnswer: "denied" });
  await app.open("/preserves/teal-landing/trail-map");
  await expect(page.getByText("Preserve closed.").first()).toBeVisible();
  await capture("closed-without-position");
  await writeFile(noticesPath, notices);
  await backend.publish();

  await app.goOffline();
  await device.setState({ locationPermission: "granted", position: { lat: 39.95, lng: -75.7 } });
  await app.restart(HERON_RUN_MAP);
  await capture("plain-ground-far-away");
});
