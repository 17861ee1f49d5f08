import { buildFixedSnapshot } from "@sassafras/fake-services/weatherFake";
import type { WeatherSnapshot } from "@sassafras/shared/api";

import { fetchBundle } from "../support/content";
import { expect, test } from "../support/fixtures";

const WEATHER_URL = /\/weather\?preserveId=/;
const MORNING = new Date("2027-05-01T07:41:00-04:00");
const floodWatch = {
  id: "flood",
  event: "Flood Watch",
  severity: "Moderate",
  description: "* WHAT...Flooding caused by excessive rainfall is possible.\n\nAvoid low trails.",
  endsAt: "2027-05-02T20:00:00-04:00",
};

test("weather", async ({ app, backend, capture, page }) => {
  const { preserve } = await fetchBundle(backend.apiUrl);
  const path = `/preserves/${preserve.id}/weather`;

  async function openWithSnapshot(now: Date, changes: Partial<WeatherSnapshot>) {
    const json = { ...buildFixedSnapshot(preserve.id, now), ...changes };
    await page.route(WEATHER_URL, (route) => route.fulfill({ json }));
    await page.clock.setSystemTime(now);
    await app.open(path);
    await expect(page.getByText("What to bring")).toBeVisible();
    await expect(page.getByText(/^As of/)).toHaveCount(0);
  }

  await page.route(WEATHER_URL, () => undefined);
  await app.open(path);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("loading");

  await page.route(WEATHER_URL, (route) =>
    route.fulfill({ status: 503, json: { code: "weather_unavailable", message: "" } }),
  );
  await app.restart();
  await expect(page.getByText("Weather could not load")).toBeVisible();
  await capture("failed");

  await app.goOffline();
  await expect(page.getByText("Weather unavailable offline")).toBeVisible();
  await capture("offline-without-cache");
  await app.goOnline();

  await openWithSnapshot(MORNING, { alerts: [floodWatch] });
  await app.goOffline();
  await capture("offline-with-cache");
  await page.getByRole("button", { name: "Details" }).click();
  await capture("alert-details");
  await app.open(`/preserves/${preserve.id}`);
  await page
    .getByRole("button", { name: /^Weather, / })
    .evaluate((strip) => strip.scrollIntoView({ block: "center" }));
  await capture("strip");
  await app.goOnline();

  const condition = "Slight Chance Showers And Thunderstorms then Mostly Cloudy";
  await openWithSnapshot(new Date("2027-05-02T15:00:00-04:00"), {
    condition,
    tempC: null,
    windKph: null,
    alerts: [{ ...floodWatch, event: "Severe Thunderstorm Warning", severity: "Severe" }],
    daily: [
      { date: "2027-05-02", minC: null, maxC: 38.5, condition },
      { date: "2027-05-03", minC: 21, maxC: 30, condition: "Patchy Fog" },
      { date: "2027-05-04", minC: 12, maxC: 24, condition: "Mostly Cloudy" },
    ],
  });
  await capture("storm-with-missing-values");

  await openWithSnapshot(new Date("2027-05-02T21:30:00-04:00"), { condition: "Clear", tempC: -1 });
  await capture("night");
});
