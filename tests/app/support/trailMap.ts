import type { Notice } from "@sassafras/shared/api";
import {
  createFix,
  createTestBundle,
  type Offset,
  PRESERVE_ID,
  START_TIME,
} from "@sassafras/shared/trails/testing/testBundle";
import type { DeviceSettings } from "@sassafras/stand-ins/deviceState";
import { act, screen } from "@testing-library/react-native";

import { openApp } from "./openApp";
import { createPhone, type Phone, setSystemTime } from "./phone";

const TRAIL_MAP_URL = `/preserves/${PRESERVE_ID}/trail-map`;

interface TrailMapOptions {
  notices?: Notice[];
  settings?: Partial<DeviceSettings>;
  time?: string;
  query?: string;
}

/** Opens the trail map of the test preserve, before any fix. */
export async function openTrailMap(options: TrailMapOptions = {}): Promise<Phone> {
  const { notices, settings, time = new Date(START_TIME).toISOString(), query = "" } = options;
  setSystemTime(time);
  const phone = await createPhone({ bundles: [createTestBundle()], notices }, settings);
  await openApp(phone, TRAIL_MAP_URL + query);
  return phone;
}

export async function restartApp(phone: Phone, url = TRAIL_MAP_URL): Promise<void> {
  screen.unmount();
  await openApp(phone, url);
}

export function advanceClock(seconds: number): void {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

/** Reports a fix at each offset, one every 20 seconds. */
export async function reportFixes(phone: Phone, ...offsets: Offset[]): Promise<void> {
  for (const offset of offsets) {
    advanceClock(20);
    await act(async () =>
      phone.controls.emitFix({ ...createFix(...offset), timestamp: Date.now() }),
    );
  }
}
