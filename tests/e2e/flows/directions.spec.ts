import { expect, test } from "../support/fixtures";

const PHILADELPHIA = { lat: 39.9, lng: -75.15 };
const HERON_RUN_PARKING = { lat: 39.896385, lng: -75.782283 };

test.use({ deviceSettings: { position: PHILADELPHIA } });

test("acceptance check 6: the route list appears, and device maps opens at the parking point", async ({
  app,
  device,
  map,
  page,
}) => {
  await app.open("/preserves/heron-run");

  await page.getByRole("button", { name: "Directions" }).click();

  const steps = page.getByRole("list", { name: "Turn list" }).getByRole("button");
  await expect(steps.first()).toHaveText(/Head /);
  await expect(steps.last()).toHaveText(/Arrive at your destination/);
  const routeEnd = (await map.getLines()).at(-1)?.coordinates.at(-1);
  expect(routeEnd?.lat).toBeCloseTo(HERON_RUN_PARKING.lat, 2);
  expect(routeEnd?.lng).toBeCloseTo(HERON_RUN_PARKING.lng, 2);

  await page.getByRole("button", { name: "Open in device maps" }).click();

  await expect(page.getByRole("dialog", { name: "Maps app" })).toBeVisible();
  expect((await device.getState()).mapsDestinations).toEqual([
    { ...HERON_RUN_PARKING, label: "Heron Run Preserve" },
  ]);
});

test("pressing a step brings it into view on the map", async ({ app, map, page }) => {
  await app.open("/preserves/heron-run/directions");

  await page.getByRole("button", { name: /^Arrive at your destination/ }).click();

  await expect.poll(async () => (await map.getViewport()).zoom).toBeCloseTo(14);
  await expect(page.getByLabel(/^Selected step: Arrive/)).toBeInViewport();
});
