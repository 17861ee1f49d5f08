import { buildFixedSnapshot } from "@sassafras/fake-services/weatherFake";
import type { WeatherSnapshot } from "@sassafras/shared/api";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { createBundle } from "./support/bundles";
import { openApp } from "./support/openApp";
import { createPhone, type Phone, setSystemTime } from "./support/phone";
import { serveCaptivePortal } from "./support/testServer";

const WEATHER_URL = "/preserves/oak-hill/weather";
const FETCHED_AT = "2027-05-01T07:41:00-04:00";

function serveSnapshot(phone: Phone, changes: Partial<WeatherSnapshot> = {}) {
  phone.server.handle("/weather", (_request, response) => {
    response.end(JSON.stringify({ ...buildFixedSnapshot("oak-hill", new Date()), ...changes }));
  });
}

async function createWeatherPhone(changes: Partial<WeatherSnapshot> = {}) {
  setSystemTime(FETCHED_AT);
  const phone = await createPhone({ bundles: [createBundle("Oak Hill")] });
  serveSnapshot(phone, changes);
  return phone;
}

/** Returns a phone whose app has stored a snapshot at FETCHED_AT and then stopped. */
async function createPhoneWithCache(changes: Partial<WeatherSnapshot> = {}) {
  const phone = await createWeatherPhone(changes);
  await openApp(phone, WEATHER_URL);
  await screen.findByText("64°");
  screen.unmount();
  return phone;
}

async function reopenOffline(phone: Phone, isoTime: string) {
  phone.controls.setState({ connectionType: "none" });
  setSystemTime(isoTime);
  await openApp(phone, WEATHER_URL, { shouldWaitForFeed: false });
}

test("the screen shows current conditions, three days, sunset and gear in US units", async () => {
  await openApp(await createWeatherPhone(), WEATHER_URL);

  expect(await screen.findByText("64°")).toBeOnTheScreen();
  for (const text of ["Rain 10%", "Wind 6 mph", /^Sunset 7:5\d PM/, "Light layer"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText("Sunday, Showers, high 62°, low 48°")).toBeOnTheScreen();
  expect(screen.queryByText(/^As of/)).toBeNull();
});

test("a missing value is omitted, never shown as 0", async () => {
  await openApp(
    await createWeatherPhone({ tempC: null, windKph: null, precipProb: null }),
    WEATHER_URL,
  );

  await screen.findByText("What to bring");
  expect(screen.queryByText(/^(32°|0°|Wind|Rain \d)/)).toBeNull();
});

test("a fresh snapshot is not requested again, and one older than 30 minutes is", async () => {
  const phone = await createPhoneWithCache();
  serveSnapshot(phone, { tempC: 30 });

  setSystemTime("2027-05-01T08:05:00-04:00");
  await openApp(phone, WEATHER_URL);
  screen.unmount();
  setSystemTime("2027-05-01T08:15:00-04:00");
  await openApp(phone, WEATHER_URL);

  await screen.findByText("86°");
  expect(phone.server.requests.filter(({ path }) => path.startsWith("/weather"))).toHaveLength(2);
});

test("a stale snapshot from the server shows its own time while online", async () => {
  await openApp(await createWeatherPhone({ fetchedAt: "2027-05-01T05:10:00-04:00" }), WEATHER_URL);

  expect(await screen.findByText(/^As of 5:10 AM/)).toBeOnTheScreen();
});

test("yesterday's snapshot names its day, and hides past days and ended alerts", async () => {
  const alert = { severity: "Moderate", description: "" };
  const phone = await createPhoneWithCache({
    alerts: [
      { ...alert, id: "ended", event: "Wind Advisory", endsAt: "2027-05-01T20:00:00-04:00" },
      { ...alert, id: "active", event: "Flood Watch", endsAt: "2027-05-02T20:00:00-04:00" },
    ],
  });

  await reopenOffline(phone, "2027-05-02T06:00:00-04:00");

  expect(screen.getByText(/^As of Saturday 7:41 AM/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Today, Showers/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Saturday/)).toBeNull();
  expect(screen.getByText("Flood Watch")).toBeOnTheScreen();
  expect(screen.queryByText("Wind Advisory")).toBeNull();
});

test("a snapshot older than 24 hours is hidden until the phone reconnects", async () => {
  const phone = await createPhoneWithCache();

  await reopenOffline(phone, "2027-05-02T07:45:00-04:00");
  expect(screen.getByText("Weather unavailable offline")).toBeOnTheScreen();
  act(() => phone.controls.setState({ connectionType: "cellular" }));

  expect(await screen.findByText("64°")).toBeOnTheScreen();
});

test("a captive portal's reply is a failure that Retry recovers from", async () => {
  const phone = await createWeatherPhone();
  phone.server.handle("/weather", serveCaptivePortal);
  await openApp(phone, WEATHER_URL);
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByText("Weather unavailable offline")).toBeOnTheScreen();

  serveSnapshot(phone);
  fireEvent.press(retryButton);

  expect(await screen.findByText("64°")).toBeOnTheScreen();
});
