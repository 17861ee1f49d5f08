import type { WeatherSnapshot } from "@sassafras/shared/api";

import { fetchBundle } from "../support/content";
import { expect, test } from "../support/fixtures";

const HOUR_MS = 60 * 60 * 1000;

test("check 7: weather fetched 2 hours ago shows offline with its time, and is hidden after 24", async ({
  app,
  backend,
  page,
}) => {
  const { preserve } = await fetchBundle(backend.apiUrl);
  const reply = page.waitForResponse(/\/weather\?preserveId=/);
  await app.open(`/preserves/${preserve.id}`);
  const snapshot: WeatherSnapshot = await (await reply).json();
  const fetchedAt = new Date(snapshot.fetchedAt);
  const temperature = `${Math.round((snapshot.tempC! * 9) / 5 + 32)}°`;
  await page.getByRole("button", { name: `Weather, ${temperature}` }).click();
  await expect(page.getByText("3-day forecast")).toBeVisible();
  await expect(page.getByText(/^As of/)).toHaveCount(0);

  await app.goOffline();
  await page.clock.setSystemTime(fetchedAt.getTime() + 2 * HOUR_MS);
  await app.restart();
  const clockTime = fetchedAt.toLocaleTimeString("en-US", {
    timeZone: "America/New_York",
    timeStyle: "short",
  });
  await expect(page.getByText(/^As of/)).toContainText(clockTime.replace(/\s/, " "));
  await expect(page.getByText(temperature, { exact: true }).first()).toBeVisible();

  await page.clock.setSystemTime(fetchedAt.getTime() + 25 * HOUR_MS);
  await app.setForeground(false);
  await app.setForeground(true);
  await expect(page.getByText("Weather unavailable offline")).toBeVisible();
});
