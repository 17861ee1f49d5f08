import { expect, test } from "../support/fixtures";

const DIRECTIONS_PATH = "/preserves/heron-run/directions";

test.use({ deviceSettings: { position: { lat: 39.9, lng: -75.15 } } });

test("route", async ({ app, capture, device, page }) => {
  await page.clock.setFixedTime("2027-05-08T09:00:00-04:00");
  await app.open(DIRECTIONS_PATH);
  const steps = page.getByRole("list", { name: "Turn list" }).getByRole("button");
  await expect(steps.first()).toBeVisible();
  await capture("route");

  await steps.nth(4).click();
  await capture("selected-step");

  await page.clock.setFixedTime("2027-05-08T19:45:00-04:00");
  await app.restart();
  await expect(page.getByText("Closed when you arrive.")).toBeVisible();
  await device.moveTo({ lat: 39.91, lng: -75.2 });
  await expect(page.getByRole("button", { name: "Update" })).toBeVisible();
  await capture("closed-on-arrival-and-moved");
});

test("problems", async ({ app, capture, device, page }) => {
  await device.setState({ position: null });
  await app.open(DIRECTIONS_PATH);
  await expect(page.getByRole("progressbar", { name: "Finding a route" })).toBeVisible();
  await capture("loading");

  await device.moveTo({ lat: 37.77, lng: -122.42 });
  await expect(page.getByText("This drive is outside our region")).toBeVisible();
  await capture("outside-region");

  await app.goOffline();
  await expect(page.getByText("Directions need a connection")).toBeVisible();
  await capture("offline");

  await app.goOnline();
  await page.route(/\/route\?/, (route) =>
    route.fulfill({ status: 500, json: { code: "internal_error", message: "" } }),
  );
  await app.restart();
  await expect(page.getByText("Directions could not load")).toBeVisible();
  await capture("server-error");

  await device.setState({ locationPermission: "denied" });
  await app.restart();
  await expect(page.getByText("Directions need your location")).toBeVisible();
  await capture("location-denied");
});
