import * as Location from "expo-location";

import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const watchPosition = Location.watchPositionAsync as jest.Mock;
const watchHeading = Location.watchHeadingAsync as jest.Mock;

async function startPositionWatch() {
  const [onFix, onError, remove] = [jest.fn(), jest.fn(), jest.fn()];
  watchPosition.mockResolvedValue({ remove });
  const stop = await location.watchPosition(onFix, onError);
  const [options, emitLocation, emitError] = watchPosition.mock.lastCall;
  return { onFix, onError, remove, stop, options, emitLocation, emitError };
}

test.each([
  [{ ios: { accuracy: "reduced" } }, true],
  [{ android: { accuracy: "coarse" } }, true],
  [{ ios: { accuracy: "full" } }, false],
  [{ android: { accuracy: "fine" } }, false],
])("a permission with %j is approximate: %s", async (details, isApproximate) => {
  const getPermissions = Location.getForegroundPermissionsAsync as jest.Mock;
  getPermissions.mockResolvedValue({ status: "granted", ...details });
  expect(await location.getPermission()).toEqual({ status: "granted", isApproximate });
});

test("the watch asks for an accurate fix each second, without Android's settings dialog", async () => {
  expect((await startPositionWatch()).options).toEqual({
    accuracy: Location.Accuracy.Highest,
    timeInterval: 1000,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

test("only a fix with a valid accuracy is reported", async () => {
  const { emitLocation, onFix } = await startPositionWatch();
  emitLocation({ coords: { latitude: 1, longitude: 2, accuracy: -1 }, timestamp: 6 });
  emitLocation({ coords: { latitude: 40, longitude: -75, accuracy: 5 }, timestamp: 7 });
  expect(onFix.mock.calls).toEqual([[{ lat: 40, lng: -75, accuracyMeters: 5, timestamp: 7 }]]);
});

test("a failure of the stream reaches onError", async () => {
  const { emitError, onError } = await startPositionWatch();
  emitError("Location is unavailable");
  expect(onError).toHaveBeenCalledWith(new Error("Location is unavailable"));
});

test("stopping the watch removes the native subscription", async () => {
  const { stop, remove } = await startPositionWatch();
  stop();
  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  ["an unknown true heading falls back to the magnetic one", -1, 3, 20, true],
  ["a negative true heading is normalized", -11, 2, 349, true],
  ["a poorly calibrated compass is unreliable", 8, 1, 8, false],
])("%s", async (_rule, trueHeading, accuracy, degrees, isReliable) => {
  const onHeading = jest.fn();
  await location.watchHeading(onHeading);
  watchHeading.mock.lastCall[0]({ trueHeading, magHeading: 20, accuracy });
  expect(onHeading).toHaveBeenCalledWith({ degrees, isReliable });
});
