import { createFix, createNotice, type Offset } from "@sassafras/shared/trails/testing/testBundle";
import { act, screen } from "@testing-library/react-native";

import { pressLabel } from "./support/interactions";
import type { Phone } from "./support/phone";
import { openTrailMap, reportFixes, restartApp } from "./support/trailMap";
import { FakeWebSocket } from "./support/webSocket";

const getMapProps = (phone: Phone) => phone.controls.getMap().props;
const getTrailLines = (phone: Phone, trailId: string) =>
  getMapProps(phone).lines!.filter((line) => line.id.startsWith(`trail-${trailId}-`));

describe("trails", () => {
  test("a tap where trails overlap offers each of them", async () => {
    const phone = await openTrailMap();
    act(() => getMapProps(phone).onPress!(createFix(0, 200)));
    expect(screen.getByText("Firm enough for strollers.")).toBeOnTheScreen();

    await pressLabel("Ridge Trail");
    expect(screen.getByText("Red blazes · Dirt")).toBeOnTheScreen();
    expect(screen.getByText("197 ft")).toBeOnTheScreen();
  });

  test.each<[string, Offset, string]>([
    ["beside a point of interest", [520, 800], "North Lot"],
    ["on a trail near a point of interest", [400, 760], "Ridge Trail"],
  ])("a tap %s selects it", async (_name, offset, expectedHeading) => {
    const phone = await openTrailMap();

    act(() => getMapProps(phone).onPress!(createFix(...offset)));

    expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
  });

  test("a closed trail is dashed on the map and marked in the legend", async () => {
    const phone = await openTrailMap({ notices: [createNotice()] });
    expect(getTrailLines(phone, "ridge").map((line) => "dashPattern" in line)).toEqual([
      true,
      true,
    ]);
    expect(getTrailLines(phone, "creek").map((line) => line.color)).toEqual(["#2563eb", "#2563eb"]);
    expect(screen.getByLabelText("Ridge Trail, Closed")).toBeOnTheScreen();
    expect(screen.getByText(/^Last checked 10:00 AM/)).toBeOnTheScreen();
  });

  test("a closure that arrives live closes the trail on the open map", async () => {
    const phone = await openTrailMap();
    expect(screen.queryByLabelText("Ridge Trail, Closed")).toBeNull();
    phone.server.setJson("/feed/notices.json", { notices: [createNotice()] });

    act(() => FakeWebSocket.instances.at(-1)!.receive({ type: "release" }));

    expect(await screen.findByLabelText("Ridge Trail, Closed")).toBeOnTheScreen();
    expect(getTrailLines(phone, "ridge")[0]).toHaveProperty("dashPattern");
  });

  test("a selected trail shows its name, length, difficulty and surface", async () => {
    await openTrailMap({ query: "?trailId=creek" });

    for (const text of ["Creek Trail", "0.5 mi", "Easy", "Blue blazes · Dirt"]) {
      expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
    }
  });

  test("a link to a trail that no longer exists opens the legend", async () => {
    await openTrailMap({ query: "?trailId=removed" });
    expect(screen.getByText("Legend")).toBeOnTheScreen();
  });

  test("the elevation profile shows the user's position on the trail", async () => {
    const phone = await openTrailMap({ query: "?trailId=creek" });
    await reportFixes(phone, [0, 400]);
    expect(screen.getByLabelText(/You are at 394 ft, 0.2 mi along$/)).toBeOnTheScreen();
  });

  test("a fix or a heading change re-renders no line", async () => {
    const phone = await openTrailMap();
    const { lines } = getMapProps(phone);
    await reportFixes(phone, [0, 500], [0, 530]);
    act(() => phone.controls.setState({ heading: { degrees: 90, isReliable: true } }));

    expect(getMapProps(phone).userLocation?.headingDegrees).toBe(90);
    expect(getMapProps(phone).lines).toBe(lines);
  });
});

describe("position", () => {
  test("without permission the map works and says that the position is unavailable", async () => {
    const phone = await openTrailMap({ settings: { locationPromptAnswer: "denied" } });
    expect(screen.getByText("Position unavailable")).toBeOnTheScreen();
    expect(getTrailLines(phone, "creek")).not.toEqual([]);
  });

  test("beyond 100 m of accuracy the dot is hidden while the position is found", async () => {
    const phone = await openTrailMap();
    await reportFixes(phone, [0, 500]);
    act(() => phone.controls.emitFix(createFix(0, 500, 25, 101)));
    expect(screen.queryByLabelText("Your position")).toBeNull();
    expect(screen.getByText("Finding your position…")).toBeOnTheScreen();
  });

  test("beyond 2 km the dot is labeled", async () => {
    await reportFixes(await openTrailMap(), [3100, 500]);
    expect(screen.getByLabelText("Your position, Outside preserve")).toBeOnTheScreen();
  });

  test("Where am I gives the coordinates and the trail", async () => {
    await reportFixes(await openTrailMap(), [0, 600]);
    await pressLabel("Where am I");
    expect(screen.getByText("40.10540")).toBeOnTheScreen();
    expect(screen.getByText(/^You are on Creek Trail\./)).toBeOnTheScreen();
  });
});

describe("guidance", () => {
  test("leaving the trail gives one pulse, and the way to the nearest trail", async () => {
    const phone = await openTrailMap();
    await reportFixes(phone, ...Array<Offset>(8).fill([-60, 600]));
    expect(screen.getByText(/off the trail\. Creek Trail is 200 ft east\./)).toBeOnTheScreen();
    expect(phone.controls.getState().haptics).toEqual(["warning"]);
  });

  test("the target is the lot nearest the first fix, also after a restart", async () => {
    const phone = await openTrailMap();
    await reportFixes(phone, [400, 780]);
    await restartApp(phone);
    await reportFixes(phone, [0, 460]);
    await pressLabel("Back to parking");
    expect(screen.getByText("Left onto Ridge Trail, 200 ft")).toBeOnTheScreen();
    expect(screen.getByText(/to North Lot$/)).toBeOnTheScreen();
  });

  test("one tap changes the target", async () => {
    await reportFixes(await openTrailMap(), [400, 600]);
    await pressLabel("Back to parking");
    await pressLabel("Main Lot");
    expect(screen.getByText("0.6 mi · 16 min to Main Lot")).toBeOnTheScreen();
  });

  test("where no trail connects, it gives the bearing and says that it is not a trail", async () => {
    await reportFixes(await openTrailMap(), [800, 800]);
    await pressLabel("Back to parking");
    expect(screen.getByText("North Lot is 0.2 mi west")).toBeOnTheScreen();
    expect(screen.getByText(/not a trail/)).toBeOnTheScreen();
  });

  test("near sunset it gives the time to turn back by", async () => {
    const phone = await openTrailMap({ time: "2027-05-01T19:30:00-04:00" });
    await reportFixes(phone, [0, 200], [0, 400], [0, 600]);
    expect(screen.getByText(/^Turn back by 7:4\d PM.* sunset is at 7:5\d PM/)).toBeOnTheScreen();
  });
});
