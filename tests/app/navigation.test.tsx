import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createBundle } from "./support/bundles";
import { pressButton, pressLabel } from "./support/interactions";
import { openApp } from "./support/openApp";
import { createPhone } from "./support/phone";

async function openAt(url: string) {
  await openApp(await createPhone({ bundles: [createBundle("Oak Hill")] }), url);
}

/** The second press lands while the screen of the first is still sliding in. */
async function pressTwice(element: Parameters<typeof fireEvent.press>[0]) {
  await act(async () => fireEvent.press(element));
  await act(async () => fireEvent.press(element));
}

test("a double tap on a preserve opens it once", async () => {
  await openAt("/browse");

  await pressTwice(screen.getByTestId("preserve-row"));
  await pressLabel("Back");

  expect(screen.getByLabelText("Filter preserves")).toBeOnTheScreen();
});

test("Saved offline returns to the Saved tab, and opens no second tab bar", async () => {
  await openAt("/preserves/oak-hill");
  await pressButton(/^Download for offline/);

  await pressButton("Saved offline");

  expect(screen.getByText("Ready")).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

test("Back from a link leads to Map home", async () => {
  await openAt("/preserves/oak-hill/species/removed");

  await pressLabel("Back");

  expect(screen.getByLabelText("Search by zip code")).toBeOnTheScreen();
});

test("an unknown link offers the list of preserves", async () => {
  await openAt("/no/such/screen");

  await pressButton("Browse preserves");

  expect(screen.getByText("Oak Hill")).toBeOnTheScreen();
});

test("an unexpected error shows the recovery screen, and Try again returns to the app", async () => {
  const phone = await createPhone({ bundles: [createBundle("Oak Hill")] });
  const { mapView } = phone.adapters;
  phone.adapters.mapView = () => {
    throw new Error("mapView failed to render");
  };
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  await openApp(phone, "/");
  consoleError.mockRestore();
  expect(screen.getByText("Something went wrong.")).toBeOnTheScreen();

  phone.adapters.mapView = mapView;
  await pressButton("Try again");

  expect(screen.getByLabelText("Search by zip code")).toBeOnTheScreen();
});
