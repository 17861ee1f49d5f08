import { useLocationStore } from "@sassafras/app/src/stores/locationStore";
import { createRouteFailure, handleRouteRequest } from "@sassafras/fake-services/routerFake";
import type { Preserve } from "@sassafras/shared/api";
import type { DeviceSettings } from "@sassafras/stand-ins/deviceState";
import { act, screen } from "@testing-library/react-native";
import type { RequestListener } from "node:http";

import { createBundle } from "./support/bundles";
import { pressButton } from "./support/interactions";
import { openApp } from "./support/openApp";
import { createPhone, setSystemTime, type Phone } from "./support/phone";
import { dropConnection, hangRequest, serveCaptivePortal } from "./support/testServer";

const PARKING = { lat: 40.1234567, lng: -75.2345678 };
/** The fake route from here is 13.8 mi and 25 min. */
const HOME = { lat: 40, lng: -75.3345678 };
const TURN = { lat: PARKING.lat, lng: HOME.lng };
const TURN_STEP = /^Turn right onto Preserve Road/;

interface Setup {
  device?: Partial<DeviceSettings>;
  router?: RequestListener;
  preserve?: Partial<Preserve>;
}

async function openDirections({ device, router = handleRouteRequest, preserve }: Setup = {}) {
  const bundle = createBundle("Oak Hill", {
    parkingLat: PARKING.lat,
    parkingLng: PARKING.lng,
    ...preserve,
  });
  const phone = await createPhone({ bundles: [bundle] }, { position: HOME, ...device });
  phone.server.handle("/route", router);
  await openApp(phone, "/preserves/oak-hill/directions");
  return phone;
}

async function openRoute(setup?: Setup) {
  const phone = await openDirections(setup);
  await screen.findByRole("button", { name: TURN_STEP });
  return phone;
}

function getRouteRequests({ server }: Phone) {
  return server.requests
    .map(({ path }) => decodeURIComponent(path))
    .filter((path) => path.startsWith("/route"));
}

async function changeDevice(phone: Phone, settings: Partial<DeviceSettings>) {
  await act(async () => phone.controls.setState(settings));
}

async function expectHandOff(phone: Phone) {
  await pressButton("Open in device maps");
  expect(phone.controls.getState().mapsDestinations).toEqual([{ ...PARKING, label: "Oak Hill" }]);
}

describe("with a route", () => {
  test("time, distance, arrival time and the turn list are shown, and the hand-off is offered", async () => {
    setSystemTime("2027-05-08T14:00:00Z");
    const phone = await openRoute();

    expect(screen.getByText("25 min")).toBeVisible();
    expect(screen.getByText("13.8 mi")).toBeVisible();
    expect(screen.getByText(/^10:24 AM/)).toBeVisible();
    expect(
      screen.getByRole("button", { name: "Head north on Main Street, then drive 8.5 mi" }),
    ).toBeVisible();
    expect(screen.getByRole("button", { name: "Arrive at your destination" })).toBeVisible();
    expect(phone.controls.getMap().props.lines?.at(-1)?.coordinates).toHaveLength(3);
    await expectHandOff(phone);
  });

  test("one request is sent, with a rounded origin and the exact parking point", async () => {
    const phone = await openRoute();

    await changeDevice(phone, { position: { lat: 40.001, lng: HOME.lng } });

    expect(getRouteRequests(phone)).toEqual([
      "/route?from=40.00000,-75.33457&to=40.1234567,-75.2345678",
    ]);
  });

  test("pressing a step shows it on the map, until the whole route is asked for", async () => {
    const phone = await openRoute();
    const wholeRoute = phone.controls.getMap().viewport;

    await pressButton(TURN_STEP);

    const { bounds, zoom } = phone.controls.getMap().viewport;
    expect(screen.getByRole("button", { name: TURN_STEP })).toBeSelected();
    expect(zoom).toBeGreaterThan(wholeRoute.zoom);
    expect((bounds.north + bounds.south) / 2).toBeCloseTo(TURN.lat, 2);
    expect((bounds.east + bounds.west) / 2).toBeCloseTo(TURN.lng, 2);

    await pressButton("Show whole route");

    expect(phone.controls.getMap().viewport).toEqual(wholeRoute);
  });

  test("the route stays when the connection is lost", async () => {
    const phone = await openRoute();

    await changeDevice(phone, { connectionType: "none" });

    expect(screen.getByRole("button", { name: TURN_STEP })).toBeVisible();
    expect(screen.queryByText(/need a connection/)).toBeNull();
  });

  test("a user who has moved can update the route", async () => {
    const phone = await openRoute();

    await changeDevice(phone, { position: { lat: 40.2, lng: HOME.lng } });
    await pressButton("Update");

    expect(await screen.findByText("Head south on Main Street")).toBeVisible();
    expect(screen.queryByText(/You've moved/)).toBeNull();
  });

  test("a failed update keeps the earlier route and says so", async () => {
    const phone = await openRoute();
    phone.server.handle("/route", dropConnection);

    await changeDevice(phone, { position: { lat: 40.2, lng: HOME.lng } });
    await pressButton("Update");

    expect(await screen.findByText(/This is your earlier route/)).toBeVisible();
    expect(screen.getByText("Head north on Main Street")).toBeVisible();
  });

  test("an approximate location is mentioned", async () => {
    await openRoute({ device: { isLocationApproximate: true } });

    expect(screen.getByText(/Your location is approximate/)).toBeVisible();
  });

  test("a preserve that is open now and closed on arrival has a note", async () => {
    setSystemTime("2027-05-08T20:50:00Z");

    await openRoute({
      preserve: { openingHours: [{ days: ["sat", "sun"], opensAt: "08:00", closesAt: "17:00" }] },
    });

    expect(screen.getByText(/Closed when you arrive\. Opens tomorrow at 8:00 AM/)).toBeVisible();
  });
});

describe("without a route", () => {
  test.each<[string, Setup]>([
    ["the server has not answered", { router: hangRequest }],
    ["there is no position yet", { device: { position: null } }],
  ])("loading is shown and the hand-off is offered while %s", async (_condition, setup) => {
    const phone = await openDirections(setup);

    expect(screen.getByRole("progressbar", { name: "Finding a route" })).toBeVisible();
    await expectHandOff(phone);
  });

  test.each<[string, Setup, string]>([
    ["a dropped connection", { router: dropConnection }, "Directions need a connection"],
    [
      "denied location",
      { device: { locationPromptAnswer: "denied" } },
      "Directions need your location",
    ],
    ["location services off", { device: { hasLocationServices: false } }, "Location is turned off"],
    [
      "a distant origin",
      { device: { position: { lat: 37.77, lng: -122.42 } } },
      "This drive is outside our region",
    ],
    ["no_route", { router: createRouteFailure(422, "no_route") }, "No driving route found"],
    [
      "map_not_imported",
      { router: createRouteFailure(503, "map_not_imported") },
      "Directions aren't available yet",
    ],
    [
      "a server error",
      { router: createRouteFailure(500, "internal_error") },
      "Directions could not load",
    ],
    ["a captive portal", { router: serveCaptivePortal }, "Directions could not load"],
  ])("%s is explained and the hand-off is offered", async (_cause, setup, title) => {
    const phone = await openDirections(setup);

    expect(await screen.findByRole("heading", { name: title })).toBeVisible();
    await expectHandOff(phone);
  });

  test("a slow first fix is explained, and the route loads when it comes", async () => {
    const phone = await openDirections({ device: { position: null } });

    act(() => useLocationStore.setState({ status: "slow" }));
    expect(screen.getByText("Still looking for your location")).toBeVisible();
    await changeDevice(phone, { position: HOME });

    expect(await screen.findByRole("button", { name: TURN_STEP })).toBeVisible();
  });

  test("offline, the hand-off is offered, and the route loads on reconnect", async () => {
    const phone = await openDirections({ device: { position: null } });

    await changeDevice(phone, { connectionType: "none", position: HOME });
    expect(screen.getByText("Directions need a connection")).toBeVisible();
    expect(screen.getByText("40.12346, -75.23457")).toBeVisible();
    await expectHandOff(phone);
    await changeDevice(phone, { connectionType: "cellular" });

    expect(await screen.findByRole("button", { name: TURN_STEP })).toBeVisible();
  });

  test("Retry loads the route after a server error", async () => {
    const phone = await openDirections({ router: createRouteFailure(503, "unavailable") });
    await screen.findByText("Directions could not load");
    phone.server.handle("/route", handleRouteRequest);

    await pressButton("Retry");

    expect(await screen.findByRole("button", { name: TURN_STEP })).toBeVisible();
  });

  test("denied location offers the app's settings", async () => {
    const phone = await openDirections({ device: { locationPermission: "denied" } });

    await pressButton("Open Settings");

    expect(phone.controls.getState().settingsOpenCount).toBe(1);
  });

  test("a hand-off that no app accepts is reported", async () => {
    await openDirections({ device: { position: null, canOpenUrls: false } });

    await pressButton("Open in device maps");

    expect(await screen.findByText("No maps app could be opened on this phone.")).toBeVisible();
  });
});
