import type { LatLng } from "@sassafras/map";
import type { Position } from "@sassafras/shared/api";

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

const toPosition = ({ lat, lng }: LatLng): Position => [lng, lat];

test("acceptance check 4: the trail map works offline after a restart", async ({
  app,
  backend,
  device,
  map,
  page,
}) => {
  const bundle = await fetchBundle(backend.apiUrl, "monarch-point");
  const line = getTrailLine(bundle, bundle.trails[0]!.name);
  const expectDotAt = (meters: number) =>
    expect.poll(() => map.getUserLocation()).toMatchObject({ ...getPointAlong(line, meters) });
  await app.open("/preserves/monarch-point");
  await pressButton(page, /^Download for offline/);
  await expect(page.getByRole("button", { name: "Saved offline" })).toBeVisible();

  const networkFailures = {
    "requests are aborted": () => app.goOffline(),
    "requests hang": async () => {
      await app.hangRequests();
      await device.setState({ connectionType: "cellular" });
    },
  };
  for (const [name, breakNetwork] of Object.entries(networkFailures)) {
    await test.step(name, async () => {
      await breakNetwork();
      await device.moveTo(getPointAlong(line, 100));
      await app.restart("/preserves/monarch-point");
      await pressButton(page, "Trail map");

      await expect(page.getByRole("heading", { name: "Legend" })).toBeVisible();
      await expect.poll(() => map.getLoadedTileCount()).toBeGreaterThan(0);
      const colors = (await map.getLines()).map(({ color }) => color);
      for (const trail of bundle.trails) {
        expect(colors).toContain(trail.colorHex);
        await expect(page.getByRole("button", { name: `${trail.name},` })).toBeAttached();
      }
      await expectDotAt(100);
      await device.moveTo(getPointAlong(line, 110));
      await expectDotAt(110);
    });
  }

  await test.step("a fix leaves the sheet expanded", async () => {
    await expandSheet(page);
    await device.moveTo(getPointAlong(line, 120));
    await expectDotAt(120);
    await expect(page.getByRole("button", { name: "Show less" })).toBeVisible();
  });

  await test.step("the sensors stop in the background", async () => {
    await app.setForeground(false);
    await expect
      .poll(() => device.getState())
      .toMatchObject({ positionWatchCount: 0, headingWatchCount: 0 });
    await app.setForeground(true);
    await expect.poll(() => device.getState()).toMatchObject({ positionWatchCount: 1 });
  });

  await test.step("the sensors stop when the screen is left", async () => {
    await pressButton(page, "Back");
    await expect
      .poll(() => device.getState())
      .toMatchObject({ positionWatchCount: 0, headingWatchCount: 0 });
  });
});

test("offline, a walk strays, is guided around a closed trail and becomes a visit", async ({
  app,
  backend,
  device,
  map,
  page,
}) => {
  const bundle = await fetchBundle(backend.apiUrl, "heron-run");
  const lookout = toPosition(bundle.pois.find((poi) => poi.name === "Lookout Ledge")!);
  const ridge = getTrailLine(bundle, "Ridge Trail");
  const ledge = getTrailLine(bundle, "Ledge Trail");
  const climb = ruler.lineSlice(ridge[0]!, lookout, ridge);
  const summit = climb.at(-1)!;

  await page.clock.install({ time: getTimeToday("15:00") });
  await device.moveTo(getPointAlong(climb, 0));
  await app.open(HERON_RUN_MAP);
  await expect(page.getByRole("button", { name: "Ledge Trail, Closed" })).toBeAttached();
  await app.goOffline();
  await pressButton(page, "Start walk");
  await walkAlong(page, device, climb);

  await test.step("leaving the trail raises one warning", async () => {
    await walkAlong(page, device, [summit, ruler.destination(summit, 80, 315)]);
    await waitForOffTrailWarning(page);
    await expect(page.getByRole("alert")).toContainText(/Ridge Trail is \d+ ft/);
    expect((await device.getState()).haptics.filter((name) => name === "warning")).toHaveLength(1);
  });

  await test.step("the route back avoids the closed shortcut", async () => {
    await pressButton(page, "Back to parking");
    await expect(page.getByText(/min to Parking$/)).toBeVisible();
    const route = (await map.getLines())
      .find(({ id }) => id === "route")!
      .coordinates.map(toPosition);
    const ledgeMiddle = ruler.along(ledge, ruler.lineDistance(ledge) / 2);
    expect(
      ruler.distance(ledgeMiddle, ruler.pointOnLine(route, ledgeMiddle).point),
    ).toBeGreaterThan(50);

    await walkAlong(page, device, route);
    await expect(page.getByText("You are at Parking")).toBeVisible();
    await expect(page.getByText("You are off the trail.")).toBeHidden();
  });

  await test.step("a fix older than 30 s shows its age", async () => {
    await device.setState({ position: null });
    await page.clock.fastForward(35_000);
    await expect(page.getByText(/Your position is from \d+ s ago/)).toBeVisible();
  });

  await test.step("the visit has the trail walked, the track and its GPX", async () => {
    await pressButton(page, "Finish walk");
    await pressButton(page, "Finish");
    await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/Ridge Trail/]);
    await pressButton(page, "Save visit");
    await pressButton(page, "Export GPX");
    await expect
      .poll(async () => (await device.getState()).shares)
      .toMatchObject([
        { mimeType: "application/gpx+xml", text: expect.stringContaining("<trkpt") },
      ]);
  });
});
