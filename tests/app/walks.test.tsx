import { readTrack } from "@sassafras/app/src/services/trackFiles";
import { useWalkStore } from "@sassafras/app/src/stores/walkStore";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressLabel } from "./support/interactions";
import type { Phone } from "./support/phone";
import { advanceClock, openTrailMap, reportFixes, restartApp } from "./support/trailMap";

/** Starts a walk, and follows Creek Trail north for 120 m. */
async function startWalking(): Promise<Phone> {
  const phone = await openTrailMap();
  await pressLabel("Start walk");
  await reportFixes(phone, [0, 420], [0, 460], [0, 500], [0, 540]);
  return phone;
}

async function finishWalking(): Promise<void> {
  await pressLabel("Finish walk");
  await pressLabel("Finish");
}

const getFinishedWalks = () => useWalkStore.getState().finishedWalks;

test("a walk keeps the screen on until the user turns that off", async () => {
  const phone = await startWalking();
  expect(phone.controls.getState().isKeepAwakeActive).toBe(true);
  await act(async () => fireEvent.press(screen.getByText("Keep screen on")));
  expect(phone.controls.getState().isKeepAwakeActive).toBe(false);
});

test("a walk survives a restart, and its gap adds no distance", async () => {
  const phone = await startWalking();
  advanceClock(600);
  await restartApp(phone);
  await reportFixes(phone, [0, 760], [0, 800]);
  await finishWalking();
  expect(getFinishedWalks()).toMatchObject([
    { distanceMeters: 160, trailIds: ["creek"], isPartial: true },
  ]);
});

test("a finished walk waits in Visits when the app is killed at the form", async () => {
  const phone = await startWalking();
  await finishWalking();
  await restartApp(phone, "/visits");
  await pressLabel("Log this walk");
  expect(screen.getByRole("checkbox", { name: /Creek Trail/ })).toBeChecked();
});

test("points that a full disk refused are saved once there is space", async () => {
  const phone = await startWalking();
  phone.controls.setState({ availableBytes: 0 });
  await reportFixes(phone, [0, 580]);
  expect(screen.getByText("Your track is not being saved.")).toBeOnTheScreen();

  phone.controls.setState({ availableBytes: 1_000_000 });
  await reportFixes(phone, [0, 620]);
  expect(await readTrack(useWalkStore.getState().activeWalk!.id)).toHaveLength(6);
});

test("a walk that cannot be stored as finished stays active", async () => {
  const phone = await startWalking();
  phone.controls.setState({ isStorageFull: true });
  await finishWalking();
  expect(screen.getByLabelText("Finish walk")).toBeOnTheScreen();
  expect(getFinishedWalks()).toEqual([]);
});

test("a walk forgotten overnight ends at its last fix", async () => {
  const phone = await startWalking();
  advanceClock(20 * 3600);
  await restartApp(phone);
  await reportFixes(phone, [0, 20]);
  expect(getFinishedWalks()).toMatchObject([{ distanceMeters: 120 }]);
  expect(getFinishedWalks()[0]!.durationSeconds).toBeLessThan(120);
});

test("discarding a walk removes its track file", async () => {
  const phone = await startWalking();
  const listTracks = async () => phone.adapters.fileSystem.listDirectory("walks");
  expect(await listTracks()).toHaveLength(1);
  await act(async () => fireEvent.press(screen.getByText("Discard walk")));
  await pressLabel("Discard walk");
  expect(await listTracks()).toEqual([]);
});
