import { ModalSheet, Screen, TextField } from "@sassafras/app/src/components/ui";
import { PromptHost } from "@sassafras/app/src/components/ui/PromptHost";
import { confirm, showToast } from "@sassafras/app/src/services/prompts";
import { useLocationStore } from "@sassafras/app/src/stores/locationStore";
import { act, render, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";
import type { ReactElement } from "react";
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Modal,
  Platform,
  ScrollView,
  StatusBar,
  TextInput,
} from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { createBundle } from "./support/bundles";
import { pressLabel } from "./support/interactions";
import { openApp } from "./support/openApp";
import { createPhone } from "./support/phone";
import { openTrailMap } from "./support/trailMap";

const isIos = Platform.OS === "ios";
const question = { title: "Sure?", message: "It is final.", confirmLabel: "Yes" };

async function openMapHome() {
  const bundles = [createBundle("Ash Creek", { lat: 39.4, lng: -75 })];
  const phone = await createPhone({ bundles }, { position: { lat: 39.5, lng: -75 } });
  await openApp(phone, "/");
}

function renderWithInsets(element: ReactElement) {
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  render(<SafeAreaInsetsContext value={insets}>{element}</SafeAreaInsetsContext>);
}

afterEach(() => jest.restoreAllMocks());

describe("prompts", () => {
  function renderSheet(isVisible: boolean) {
    renderWithInsets(
      <>
        <ModalSheet title="Sheet" isVisible={isVisible} onClose={jest.fn()}>
          {null}
        </ModalSheet>
        <PromptHost />
      </>,
    );
    return within(screen.UNSAFE_getAllByType(Modal)[0]!);
  }

  test("a confirmation is presented from the open sheet's modal", () => {
    const sheet = renderSheet(true);
    act(() => void confirm(question));
    expect(screen.getByText("Sure?")).toBe(sheet.getByText("Sure?"));
  });

  test("a toast is drawn inside the open sheet's modal", () => {
    const sheet = renderSheet(true);
    act(() => showToast("Saved"));
    expect(screen.getByText("Saved")).toBe(sheet.getByText("Saved"));
  });

  test("a confirmation closes the keyboard, which would cover its buttons", () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    renderSheet(false);
    act(() => void confirm(question));
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe("a form under the keyboard", () => {
  function shrinkForm(inputTop: number) {
    const input = {
      measureLayout: (_ancestor: unknown, report: (...frame: number[]) => void) =>
        report(0, inputTop, 300, 100),
    };
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input as never);
    renderWithInsets(
      <Screen title="Form">
        <TextField label="Note" />
      </Screen>,
    );
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    scrollView.instance.getNativeScrollRef = () => ({});
    const scrollTo = (scrollView.instance.scrollTo = jest.fn());
    scrollView.props.onLayout?.({ nativeEvent: { layout: { height: 300 } } });
    return scrollTo;
  }

  test("scrolls a covered input into view on iOS, and leaves that to Android", () => {
    expect(shrinkForm(400).mock.calls).toEqual(isIos ? [[{ y: 240 }]] : []);
  });

  test("does not scroll for a visible input", () => {
    expect(shrinkForm(100)).not.toHaveBeenCalled();
  });
});

test("a covered screen makes no announcement", async () => {
  await openMapHome();
  await pressLabel("Near me");
  await act(async () => router.push("/about"));
  const announce = jest.mocked(
    AccessibilityInfo[isIos ? "announceForAccessibilityWithOptions" : "announceForAccessibility"],
  );
  expect(announce.mock.lastCall?.[0]).toBe("Near you. 1 preserve within 40 miles");
  announce.mockClear();

  act(() =>
    useLocationStore.setState({ fix: { lat: 45, lng: -70, accuracyMeters: 5, timestamp: 0 } }),
  );

  expect(screen.getByText("Nearest preserves", { includeHiddenElements: true })).toBeTruthy();
  expect(announce).not.toHaveBeenCalled();
});

test("the map's status bar style ends when another screen covers it", async () => {
  await openMapHome();
  expect(screen.UNSAFE_getAllByType(StatusBar)).toHaveLength(2);
  await act(async () => router.push("/about"));
  expect(screen.UNSAFE_getAllByType(StatusBar)).toHaveLength(1);
});

if (!isIos) {
  describe("Android's back button", () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    test("closes the pin's card first, then the Near me list", async () => {
      await openMapHome();
      await pressLabel("Near me");
      await pressLabel("Ash Creek");

      await pressBack();
      expect(screen.getByText("Near you")).toBeOnTheScreen();

      await pressBack();
      expect(screen.queryByText("Near you")).toBeNull();
    });

    test("closes a selected trail and stays on the trail map", async () => {
      await openTrailMap();
      await pressLabel(/^Creek Trail,/);

      await pressBack();

      expect(screen.getByText("Legend")).toBeOnTheScreen();
    });

    test("ends guidance and stays on the trail map", async () => {
      await openTrailMap();
      await pressLabel("Back to parking");

      await pressBack();

      expect(screen.getByLabelText("Back to parking")).toBeOnTheScreen();
    });

    test("leaves a screen above the map, and keeps the map's selection", async () => {
      await openMapHome();
      await pressLabel("Ash Creek");
      await act(async () => router.push("/about"));

      await pressBack();

      expect(screen.getByText("Details")).toBeOnTheScreen();
    });
  });
}
