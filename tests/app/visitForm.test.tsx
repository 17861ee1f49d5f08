import { findVisit, useVisitStore } from "@sassafras/app/src/stores/visitStore";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./support/interactions";
import { openApp } from "./support/openApp";
import {
  createImages,
  createVisitPhone,
  listPhotoFiles,
  oakHill,
  storeVisit,
} from "./support/visits";

const NEW_VISIT_URL = "/visits/new?preserveId=oak-hill";
const trail = oakHill.trails[0]!;

async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function toggleTrail(name: string) {
  await act(async () => fireEvent.press(screen.getByRole("checkbox", { name: new RegExp(name) })));
}

test("a saved visit has the form's date, trails, note and photos after a restart", async () => {
  const phone = await createVisitPhone();
  await openApp(phone, NEW_VISIT_URL);
  await enterText("Date", "2026-03-01");
  await toggleTrail(trail.name);
  await enterText("Note", "Bluebells ");
  await pressButton("Add photos");
  await pressButton("Save visit");
  await screen.findByText("Sunday, March 1, 2026");
  screen.unmount();

  await phone.launch();

  expect(useVisitStore.getState()).toMatchObject({
    visits: [
      {
        date: "2026-03-01",
        preserveName: "Oak Hill",
        trails: [{ name: trail.name }],
        note: "Bluebells",
      },
    ],
    recoveredDrafts: [],
  });
  expect(listPhotoFiles(phone)).toHaveLength(4);
});

test("an invalid form shows each error and saves nothing", async () => {
  await openApp(await createVisitPhone(), "/visits/new");
  await enterText("Note", "a".repeat(1001));

  await pressButton("Save visit");

  expect(screen.getByText("Choose a preserve")).toBeOnTheScreen();
  expect(screen.getByText("Keep the note to 1,000 characters")).toBeOnTheScreen();
  expect(useVisitStore.getState().visits).toEqual([]);
});

test("changing the preserve clears the trails", async () => {
  await openApp(await createVisitPhone(), NEW_VISIT_URL);
  await toggleTrail(trail.name);

  await pressButton("Preserve, Oak Hill");
  await pressButton("Pine Run");

  expect(screen.queryByRole("checkbox", { checked: true })).toBeNull();
});

test("a visit takes at most 10 photos, also when the picker ignores its limit", async () => {
  const phone = await createVisitPhone();
  phone.adapters.imagePicker.pickFromLibrary = async () => ({
    status: "picked",
    images: createImages(12),
  });
  await openApp(phone, NEW_VISIT_URL);

  await pressButton("Add photos");

  expect(await screen.findByText("There was room for only 10 more photos.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
  expect(listPhotoFiles(phone)).toHaveLength(20);
});

test.each([
  ["Take photo", { hasCameraPermission: false }],
  ["Add photos", { hasPhotoLibraryPermission: false }],
])("%s without permission offers the settings", async (buttonName, settings) => {
  const phone = await createVisitPhone(settings);
  await openApp(phone, NEW_VISIT_URL);

  await pressButton(buttonName);
  await pressButton("Open Settings");

  expect(phone.controls.getState().settingsOpenCount).toBe(1);
});

test("a failed write tells the user and keeps the form for another try", async () => {
  const phone = await createVisitPhone();
  await openApp(phone, NEW_VISIT_URL);
  phone.controls.setState({ isStorageFull: true });
  await enterText("Note", "Wood thrush");

  await pressButton("Save visit");
  expect(screen.getByText(/^Your visit could not be saved/)).toBeOnTheScreen();
  phone.controls.setState({ isStorageFull: false });
  await pressButton("Save visit");

  expect(useVisitStore.getState().visits).toMatchObject([{ note: "Wood thrush" }]);
});

test("leaving with changes asks first, and discarding deletes the new photos", async () => {
  const phone = await createVisitPhone();
  await openApp(phone, "/visits");
  await pressButton("Log visit");
  await pressButton("Add photos");

  await pressButton("Back");
  await pressButton("Keep editing");
  expect(listPhotoFiles(phone)).toHaveLength(4);
  await pressButton("Back");
  await pressButton("Discard");

  expect(screen.queryByRole("button", { name: "Save visit" })).toBeNull();
  expect(listPhotoFiles(phone)).toEqual([]);
});

test("leaving after a cancelled picker asks nothing and leaves no draft", async () => {
  const phone = await createVisitPhone({ pickerImages: [] });
  await openApp(phone, "/visits");
  await pressButton("Log visit");
  await pressButton("Add photos");

  await pressButton("Back");
  screen.unmount();
  await phone.launch();

  expect(useVisitStore.getState().recoveredDrafts).toEqual([]);
});

test.each([
  [["Save visit"], 1],
  [["Back", "Discard"], 2],
])("removing a saved photo and pressing %j keeps %i of 2", async (buttonNames, expectedCount) => {
  const phone = await createVisitPhone();
  await storeVisit("visit", 2);
  await openApp(phone, "/visits/visit");
  await pressButton("Edit visit");

  await pressButton("Remove photo 1");
  for (const name of buttonNames) await pressButton(name);

  expect(findVisit("visit")!.photos).toHaveLength(expectedCount);
  expect(listPhotoFiles(phone)).toHaveLength(2 * expectedCount);
});

test("a form survives the app being killed while the camera is open", async () => {
  const phone = await createVisitPhone();
  await openApp(phone, NEW_VISIT_URL);
  await enterText("Note", "Wood thrush");
  await pressButton("Add photos");
  screen.unmount();
  phone.controls.setState({ pendingImages: createImages(1) });

  await openApp(phone, "/visits");
  await pressButton("Continue");

  expect(await screen.findByText("3 of 10")).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Wood thrush");
});

test("editing keeps the names of a preserve and a trail that the feed has dropped", async () => {
  const phone = await createVisitPhone();
  const names = { preserveId: "old-farm", preserveName: "Old Farm" };
  await storeVisit("visit", 0, { ...names, trails: [{ ...trail, id: "old", name: "Old Loop" }] });
  await openApp(phone, "/visits/visit");
  await pressButton("Edit visit");

  await enterText("Note", "Edited");
  await pressButton("Save visit");

  expect(findVisit("visit")).toMatchObject({
    ...names,
    trails: [{ name: "Old Loop" }],
    note: "Edited",
  });
});

test("a recovered form does not list photos that were added and removed again", async () => {
  const phone = await createVisitPhone({ pickerImages: createImages(1) });
  await openApp(phone, NEW_VISIT_URL);
  await pressButton("Add photos");
  await pressButton("Remove photo 1");
  screen.unmount();

  await phone.launch();

  expect(useVisitStore.getState().recoveredDrafts).toMatchObject([{ fields: { photos: [] } }]);
});
