import { synchronizeFeed } from "@sassafras/app/src/services/feed/feedSynchronization";
import type { DeviceSettings } from "@sassafras/stand-ins/deviceState";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";

import { createBundle } from "./support/bundles";
import { pressButton } from "./support/interactions";
import { openApp } from "./support/openApp";
import { createPhone, setSystemTime } from "./support/phone";
import { dropConnection } from "./support/testServer";

const bundles = [
  createBundle("Ash Creek", { lat: 39.4, lng: -75.0, state: "NJ" }, [{}]),
  createBundle("Oak Hill", { lat: 40.5, lng: -75.9 }, [{ seasonMonths: [4, 5], rankCode: "S2" }]),
  createBundle("Oak Hollow", { lat: 40.52, lng: -75.9 }),
];

async function openAt(url: string, settings: Partial<DeviceSettings> = {}) {
  const phone = await createPhone({ bundles }, settings);
  await openApp(phone, url);
  return phone;
}

async function searchZip(text: string) {
  fireEvent.changeText(screen.getByLabelText("Search by zip code"), text);
  await pressButton("Search");
}

describe("Map home", () => {
  test("a pin opens a card with the distance and a Details button", async () => {
    await openAt("/", { position: { lat: 39.5, lng: -75.0 } });

    await pressButton("Ash Creek");

    expect(screen.getByText("6.9 mi · 385 acres")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Details" })).toBeOnTheScreen();
  });

  test("a tap on a cluster zooms in until it splits", async () => {
    await openAt("/");

    await pressButton("2 preserves, zoom in");

    expect(await screen.findByRole("button", { name: "Oak Hollow" })).toBeOnTheScreen();
  });

  test("Near me lists the nearest preserves when none is within 40 miles", async () => {
    await openAt("/", { position: { lat: 42.4, lng: -71.1 } });

    await pressButton("Near me");

    expect(await screen.findByText("Nearest preserves")).toBeOnTheScreen();
  });

  test("Near me keeps the user clear of the list that covers the map", async () => {
    const position = { lat: 40.2, lng: -75.9 };
    const phone = await openAt("/", { position });
    await pressButton("Near me");

    const layout = { x: 0, y: 422, width: 390, height: 422 };
    fireEvent(screen.getByText("Near you"), "layout", { nativeEvent: { layout } });

    const { north, south } = phone.controls.getMap().viewport.bounds;
    expect(position.lat).toBeGreaterThan((north + south) / 2);
  });

  test("Near me says when the location is approximate", async () => {
    await openAt("/", { position: { lat: 40, lng: -75 }, isLocationApproximate: true });

    await pressButton("Near me");

    expect(await screen.findByText("From your approximate location")).toBeOnTheScreen();
  });

  test("Near me offers Settings when location is denied", async () => {
    const phone = await openAt("/", { locationPromptAnswer: "denied" });

    await pressButton("Near me");
    await pressButton("Settings");

    expect(phone.controls.getState().settingsOpenCount).toBe(1);
  });

  test("Near me says when Location Services are off", async () => {
    await openAt("/", { hasLocationServices: false });

    await pressButton("Near me");

    expect(await screen.findByText("Location Services are off.")).toBeOnTheScreen();
  });

  test("Retry loads the preserves after a failed first launch", async () => {
    const phone = await createPhone({ bundles });
    const removeHandler = phone.server.handle("/", dropConnection);
    await openApp(phone, "/");
    removeHandler();

    expect(screen.getByText("Preserves could not load — Retry")).toBeOnTheScreen();
    await pressButton("Retry");

    expect(await screen.findByRole("button", { name: "Ash Creek" })).toBeOnTheScreen();
  });
});

describe("zip search", () => {
  test.each([
    [" 08332 ", "Nearest to Millville, NJ"],
    ["19101", "Nearest to Philadelphia, PA"],
    ["99553", "Nearest to 99553"],
    ["1234", "Enter a 5-digit zip code."],
    ["00000", "Zip not found."],
  ])("%j shows %j, offline too", async (zip, expected) => {
    const phone = await openAt("/");
    act(() => phone.controls.setState({ connectionType: "none" }));

    await searchZip(zip);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test("results are sorted by distance from the zip", async () => {
    await openAt("/zip/19601");

    expect(within(screen.getAllByTestId("preserve-row")[0]!).getByText("Oak Hill")).toBeTruthy();
  });
});

describe("Browse", () => {
  test("a species match says why it matched", async () => {
    await openAt("/browse");

    fireEvent.changeText(screen.getByLabelText("Filter preserves"), "bluebells");

    expect(screen.getAllByText("Lives here: Virginia bluebells")).toHaveLength(2);
  });

  test("a filter without results says so", async () => {
    await openAt("/browse");

    fireEvent.press(screen.getByRole("checkbox", { name: "Snowshoeing" }));

    expect(screen.getByText("No preserves match.")).toBeOnTheScreen();
  });
});

describe("Preserve detail", () => {
  test("sections without content are omitted", async () => {
    await openAt("/preserves/oak-hollow");

    expect(screen.getByText("Trails")).toBeOnTheScreen();
    expect(screen.queryByText(/^(Highlights|Notable plants|Wildlife|Upcoming events)$/)).toBeNull();
  });

  test("shows the summary, hours, acreage, activities, highlights and parking", async () => {
    const bundle = createBundle("Oak Hill", { highlights: ["A stone springhouse"] });

    await openApp(await createPhone({ bundles: [bundle] }), "/preserves/oak-hill");

    const { summary, hours, highlights } = bundle.preserve;
    for (const text of [summary, hours, "385", "Hiking", ...highlights, "Parking"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("a photo stays when the connection is lost, and a failed one loads on reconnect", async () => {
    const photo = { url: "/files/a.jpg", thumbnailUrl: "/files/b.jpg", alt: "A creek", credit: "" };
    const phone = await createPhone({ bundles: [createBundle("Oak Hill", { photos: [photo] })] });
    await openApp(phone, "/preserves/oak-hill");
    const image = screen.UNSAFE_getByType(Image);

    act(() => phone.controls.setState({ connectionType: "none" }));
    expect(screen.UNSAFE_getByType(Image) === image).toBe(true);
    fireEvent(image, "error");
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
    await act(async () => phone.controls.setState({ connectionType: "wifi" }));

    expect(screen.UNSAFE_queryByType(Image)).not.toBeNull();
  });

  test("before opening, the opening time is given once", async () => {
    setSystemTime("2027-04-20T11:00:00Z");
    const bundle = createBundle("Oak Hill", {
      openingHours: [{ days: ["tue"], opensAt: "08:00", closesAt: "18:00" }],
    });

    await openApp(await createPhone({ bundles: [bundle] }), "/preserves/oak-hill");

    expect(screen.getByText("Closed")).toBeOnTheScreen();
    expect(screen.getByText(/^Opens/)).toHaveTextContent(/^Opens at 8:00 AM/);
  });

  test("a species in season is marked", async () => {
    setSystemTime("2027-04-20T12:00:00Z");

    await openAt("/preserves/oak-hill");

    expect(screen.getByText("In season now")).toBeOnTheScreen();
  });

  test("a preserve that leaves the feed shows the not-found screen", async () => {
    const phone = await openAt("/preserves/oak-hill");
    phone.server.publish({ bundles: [bundles[0]!] });

    await act(synchronizeFeed);

    expect(screen.getByText("This preserve is not in the guide.")).toBeOnTheScreen();
  });

  test("a favorite is listed after a restart", async () => {
    const phone = await openAt("/preserves/oak-hill");
    await pressButton("Favorite");
    screen.unmount();

    await openApp(phone, "/saved");

    expect(screen.getByText("Oak Hill")).toBeOnTheScreen();
  });

  test("a favorite that cannot be saved is reported", async () => {
    const phone = await openAt("/preserves/oak-hill");
    phone.controls.setState({ isStorageFull: true });

    await pressButton("Favorite");

    expect(screen.getByText(/^Could not save to this phone/)).toBeOnTheScreen();
  });

  test("declining the cellular question downloads nothing", async () => {
    const phone = await openAt("/preserves/oak-hill", { connectionType: "cellular" });

    await pressButton(/^Download for offline, \d+ KB$/);
    await pressButton("Not now");

    expect(phone.server.requests.filter(({ path }) => path.includes("/packs/"))).toEqual([]);
  });

  test("confirming the cellular question downloads the pack", async () => {
    await openAt("/preserves/oak-hill", { connectionType: "cellular" });

    await pressButton(/^Download for offline/);
    await pressButton("Use cellular data");

    expect(await screen.findByRole("button", { name: "Saved offline" })).toBeOnTheScreen();
  });
});

test("Species detail spells out the rank", async () => {
  await openAt("/preserves/oak-hill/species/oak-hill-species-0");

  expect(screen.getByText("S2: imperiled in Pennsylvania")).toBeOnTheScreen();
});

test("Species detail lists the other preserves", async () => {
  await openAt("/preserves/oak-hill/species/oak-hill-species-0");

  expect(within(screen.getByTestId("preserve-row")).getByText("Ash Creek")).toBeOnTheScreen();
});

test("Species detail shows both names, the type, the season and the note", async () => {
  const bundle = createBundle("Oak Hill", {}, [{ note: "Along the creek." }]);

  await openApp(
    await createPhone({ bundles: [bundle] }),
    "/preserves/oak-hill/species/oak-hill-species-0",
  );

  for (const text of [
    "Virginia bluebells",
    "Mertensia virginica",
    "Plant",
    "Spring",
    "Along the creek.",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText("Conservation rank")).toBeNull();
});

test("Favorites starts empty", async () => {
  await openAt("/saved");

  expect(screen.getByText("Star a preserve to keep it here.")).toBeOnTheScreen();
});

test("About shows the mission from the feed", async () => {
  await openAt("/about");

  expect(screen.getByText("We protect land for tests.")).toBeOnTheScreen();
});
