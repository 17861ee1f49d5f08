import { act, fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { pressButton } from "./support/interactions";
import { openApp } from "./support/openApp";
import { createVisitPhone, oakHill, storeVisit } from "./support/visits";

test("the list heads with visits, preserves seen and miles walked", async () => {
  const phone = await createVisitPhone();
  await storeVisit("first", 0, { trails: [{ ...oakHill.trails[0]!, lengthKm: 3.219 }] });
  await storeVisit("second", 0, { walk: { id: "walk", distanceMeters: 1609 } });

  await openApp(phone, "/visits");

  for (const text of ["2", "1 of 2", "3.0 mi"]) expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a long list renders only its first cards, with three thumbnails each", async () => {
  const phone = await createVisitPhone();
  for (let index = 0; index < 40; index++) await storeVisit(`visit-${index}`, 4);

  await openApp(phone, "/visits");

  const uris = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
  expect(uris).toEqual(Array(4 * 3).fill(expect.stringMatching(/-thumbnail\.jpg$/)));
});

test("a tile falls back to the full photo, then to a placeholder", async () => {
  const phone = await createVisitPhone();
  await storeVisit("visit", 1);
  await openApp(phone, "/visits");
  const failImage = () => act(async () => fireEvent(screen.UNSAFE_getByType(Image), "error"));

  await failImage();
  expect(screen.UNSAFE_getByType(Image).props.source.uri).not.toContain("thumbnail");
  await failImage();

  expect(screen.getByText("Photo missing")).toBeOnTheScreen();
});

test("Share on a tile passes the full photo and a caption that names the preserve", async () => {
  const phone = await createVisitPhone();
  await storeVisit("visit", 2);
  await openApp(phone, "/visits");

  await pressButton("Share photo 2 of 2");

  expect(phone.controls.getState().shares).toEqual([
    {
      kind: "photo",
      uri: expect.not.stringContaining("thumbnail"),
      caption: "At Oak Hill, March 1, 2026",
    },
  ]);
});

test("a visit is deleted only after confirmation", async () => {
  const phone = await createVisitPhone();
  await storeVisit("visit");
  await openApp(phone, "/visits");
  await pressButton(/^Oak Hill/);

  await pressButton("Delete visit");
  await pressButton("Cancel");
  await pressButton("Delete visit");
  await pressButton("Delete");

  expect(await screen.findByText("No visits yet — log your first walk.")).toBeOnTheScreen();
});

test("a log that cannot be read says so, and Retry loads it", async () => {
  const phone = await createVisitPhone();
  await storeVisit("visit");
  const getAllKeys = jest.spyOn(phone.adapters.keyValueStorage, "getAllKeys");
  getAllKeys.mockRejectedValue(new Error("storage is locked"));
  await openApp(phone, "/visits");
  expect(screen.getByText("Your visits could not load")).toBeOnTheScreen();

  getAllKeys.mockRestore();
  await pressButton("Retry");

  expect(await screen.findByText("Oak Hill")).toBeOnTheScreen();
});
