import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openURL } from "expo-linking";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { setItemAsync } from "expo-secure-store";
import { Platform } from "react-native";

import { calendar } from "./calendar";
import { haptics } from "./haptics";
import { keepAwake } from "./keepAwake";
import { linking } from "./linking";
import { createNetworkAdapter } from "./network";
import { secureStorage } from "./storage";

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-keep-awake");
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
  setItemAsync: jest.fn(),
}));

const isIos = Platform.OS === "ios";

beforeEach(() => jest.clearAllMocks());

describe("network", () => {
  test.each([
    [{ type: "WIFI", isConnected: true }, "wifi"],
    [{ type: "CELLULAR", isConnected: true }, "cellular"],
    [{ type: "VPN", isConnected: true }, "cellular"],
    [{ type: "UNKNOWN", isConnected: false }, "none"],
    [{ type: "NONE", isConnected: false }, "none"],
  ])("%j is %s", async (state, expectedType) => {
    (getNetworkStateAsync as jest.Mock).mockResolvedValue(state);
    expect(await createNetworkAdapter().getConnectionType()).toBe(expectedType);
  });

  test("successive subscribers share one native listener", () => {
    const network = createNetworkAdapter();
    const [removedListener, listener] = [jest.fn(), jest.fn()];
    network.subscribe(removedListener)();
    network.subscribe(listener);
    (addNetworkStateListener as jest.Mock).mock.lastCall[0]({ type: "NONE" });
    expect(addNetworkStateListener).toHaveBeenCalledTimes(1);
    expect(listener).toHaveBeenCalledWith("none");
    expect(removedListener).not.toHaveBeenCalled();
  });
});

describe("calendar", () => {
  const [startsAt, endsAt] = [new Date("2027-05-08T11:00Z"), new Date("2027-05-08T13:00Z")];
  const details = { title: "Bird walk", location: "Oak Hill", notes: "Bring binoculars" };

  function addEntry(systemVersion: string, action: string) {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(systemVersion);
    (requestCalendarPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
    (createEventInCalendarAsync as jest.Mock).mockResolvedValue({ action });
    return calendar.addEntry({ ...details, startsAt, endsAt });
  }

  test("the form opens filled in, with no permission prompt", async () => {
    await addEntry("17.0", "saved");
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      ...details,
      startDate: startsAt,
      endDate: endsAt,
    });
  });

  test("only iOS before 17 needs the permission", async () => {
    expect(await addEntry("16.4", "saved")).toBe(isIos ? "denied" : "saved");
  });

  test.each([
    ["saved", "saved"],
    ["canceled", "cancelled"],
    ["done", "unknown"],
  ])("the action %s is the result %s", async (action, expectedResult) => {
    expect(await addEntry("18.0", action)).toBe(expectedResult);
  });
});

test("the hand-off opens the platform's maps URL at the coordinates", async () => {
  await linking.openMapsApp({ lat: 39.8, lng: -75.5, label: "Oak & Ash (north lot)" });
  expect(openURL).toHaveBeenCalledWith(
    isIos
      ? "https://maps.apple.com/?daddr=39.8,-75.5&dirflg=d"
      : "geo:0,0?q=39.8,-75.5(Oak%20%26%20Ash%20north%20lot)",
  );
});

test("a secure value stays on this phone", async () => {
  await secureStorage.setItem("session", "token");
  expect(setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: "thisDeviceOnly",
  });
});

test("a warning plays the system's warning pattern", () => {
  haptics.play("warning");
  expect(notificationAsync).toHaveBeenCalledWith("warning");
});

test("keep-awake releases the tag that it took", async () => {
  await keepAwake.activate();
  await keepAwake.deactivate();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("sassafras");
  expect(deactivateKeepAwake).toHaveBeenCalledWith("sassafras");
});
