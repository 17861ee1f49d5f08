import { registerAdapters } from "@sassafras/app/src/adapters/registry";
import { useHeading } from "@sassafras/app/src/hooks/useHeading";
import { type LocationOptions, useLocation } from "@sassafras/app/src/hooks/useLocation";
import { RESTART_DELAY_MS, SLOW_FIX_DELAY_MS } from "@sassafras/app/src/services/positionWatch";
import { createStandIns } from "@sassafras/stand-ins/createStandIns";
import type { DeviceSettings } from "@sassafras/stand-ins/deviceState";
import { act, renderHook } from "@testing-library/react-native";

let mockIsScreenActive = true;
jest.mock("@sassafras/app/src/hooks/useIsScreenActive", () => ({
  useIsScreenActive: () => mockIsScreenActive,
}));

const position = { lat: 40, lng: -75 };
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderLocation(settings: Partial<DeviceSettings>, options?: LocationOptions) {
  const { adapters, controls } = createStandIns(settings);
  registerAdapters(adapters);
  const { result, rerender } = renderHook(() => ({
    ...useLocation(options),
    headingDegrees: useHeading(),
  }));
  await advanceTime(0);

  async function setScreenActive(isActive: boolean) {
    mockIsScreenActive = isActive;
    rerender({});
    await advanceTime(0);
  }
  return { result, controls, setScreenActive };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockIsScreenActive = true;
});
afterEach(() => jest.useRealTimers());

test("the first use asks for the permission and reports the position", async () => {
  const { result } = await renderLocation({ position });
  expect(result.current).toMatchObject({ status: "located", fix: position });
});

test("the prompt can wait for the user's action", async () => {
  const { result } = await renderLocation({ position }, { shouldRequestPermission: false });
  expect(result.current.status).toBe("undetermined");
  await act(async () => result.current.requestPermission());
  expect(result.current.status).toBe("located");
});

test("a permission revoked in Settings also discards the last fix", async () => {
  const { result, controls, setScreenActive } = await renderLocation({ position });
  await setScreenActive(false);
  controls.setState({ locationPermission: "denied" });
  await setScreenActive(true);
  expect(result.current).toMatchObject({ status: "denied", fix: null });
});

test("location services are noticed when they are turned on in the foreground", async () => {
  const { result, controls } = await renderLocation({ position, hasLocationServices: false });
  expect(result.current.status).toBe("servicesDisabled");
  controls.setState({ hasLocationServices: true });
  await advanceTime(RESTART_DELAY_MS);
  expect(result.current.status).toBe("located");
});

test("a first fix is slow after 10 seconds", async () => {
  const { result } = await renderLocation({});
  await advanceTime(SLOW_FIX_DELAY_MS - 1);
  expect(result.current.status).toBe("searching");
  await advanceTime(1);
  expect(result.current.status).toBe("slow");
});

test("an old fix is not current when the screen returns", async () => {
  const { result, controls, setScreenActive } = await renderLocation({ position });
  await setScreenActive(false);
  controls.setState({ position: null });
  await advanceTime(60_000);
  await setScreenActive(true);
  expect(result.current).toMatchObject({ status: "searching", fix: position });
});

test("a fix at 0,0 is ignored", async () => {
  const { result } = await renderLocation({ position: { lat: 0, lng: 0 } });
  expect(result.current).toMatchObject({ status: "searching", fix: null });
});

test("a failed watch is released and reported", async () => {
  const { result, controls } = await renderLocation({ position });
  await act(async () => controls.setState({ hasLocationServices: false }));
  expect(result.current.status).toBe("unavailable");
  expect(controls.getState().positionWatchCount).toBe(0);
});

test("both sensors stop when the screen is no longer active", async () => {
  const { controls, setScreenActive } = await renderLocation({ position });
  expect(controls.getState()).toMatchObject({ positionWatchCount: 1, headingWatchCount: 1 });
  await setScreenActive(false);
  expect(controls.getState()).toMatchObject({ positionWatchCount: 0, headingWatchCount: 0 });
});

test("the heading is hidden while the compass is unreliable", async () => {
  const heading = { degrees: 90.4, isReliable: true };
  const { result, controls } = await renderLocation({ position, heading });
  expect(result.current.headingDegrees).toBe(90);
  act(() => controls.setState({ heading: { ...heading, isReliable: false } }));
  expect(result.current.headingDegrees).toBeNull();
});
