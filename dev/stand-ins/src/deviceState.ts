import type {
  CalendarEntry,
  ConnectionType,
  Heading,
  LocationPermission,
  PickedImage,
} from "@sassafras/app/src/adapters/types";
import type { LatLng } from "@sassafras/map";
import { createStore, type StoreApi } from "zustand/vanilla";

/** The inputs of the simulated device, which a test or the preview panel sets. */
export interface DeviceSettings {
  locationPermission: LocationPermission["status"];
  /** The user's answer when the app requests an undetermined location permission. */
  locationPromptAnswer: "granted" | "denied";
  isLocationApproximate: boolean;
  hasLocationServices: boolean;
  /** Null means no signal: a position watch reports nothing. */
  position: LatLng | null;
  accuracyMeters: number | null;
  heading: Heading | null;
  connectionType: ConnectionType;
  /** Writes reduce it, and reject when they exceed it. */
  availableBytes: number;
  /** True makes every write to key-value storage reject. */
  isStorageFull: boolean;
  hasCameraPermission: boolean;
  hasPhotoLibraryPermission: boolean;
  /** What the in-memory image picker returns. Empty means that the user cancels. */
  pickerImages: PickedImage[];
  pendingImages: PickedImage[];
  calendarResult: "saved" | "cancelled" | "denied" | "unknown";
  /** False makes openUrl and openMapsApp reject, as when no app handles the URL. */
  canOpenUrls: boolean;
}

export type ShareRecord =
  | { kind: "photo"; uri: string; caption: string }
  | { kind: "textFile"; name: string; mimeType: string; text: string };

/** The outputs of the simulated device: what the app has requested from it. */
export interface DeviceRecords {
  shares: ShareRecord[];
  openedUrls: string[];
  mapsDestinations: (LatLng & { label: string })[];
  settingsOpenCount: number;
  calendarEntries: CalendarEntry[];
  haptics: string[];
  isKeepAwakeActive: boolean;
  locationPromptCount: number;
  positionWatchCount: number;
  headingWatchCount: number;
}

export type DeviceState = DeviceSettings & DeviceRecords;
export type DeviceStore = StoreApi<DeviceState>;

/** A fresh install on Wi-Fi, with no position until one is set. */
export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  locationPermission: "undetermined",
  locationPromptAnswer: "granted",
  isLocationApproximate: false,
  hasLocationServices: true,
  position: null,
  accuracyMeters: 8,
  heading: null,
  connectionType: "wifi",
  availableBytes: 8_000_000_000,
  isStorageFull: false,
  hasCameraPermission: true,
  hasPhotoLibraryPermission: true,
  pickerImages: [],
  pendingImages: [],
  calendarResult: "saved",
  canOpenUrls: true,
};

export function createDeviceStore(settings: Partial<DeviceSettings> = {}): DeviceStore {
  return createStore<DeviceState>(() => ({
    ...DEFAULT_DEVICE_SETTINGS,
    ...settings,
    shares: [],
    openedUrls: [],
    mapsDestinations: [],
    settingsOpenCount: 0,
    calendarEntries: [],
    haptics: [],
    isKeepAwakeActive: false,
    locationPromptCount: 0,
    positionWatchCount: 0,
    headingWatchCount: 0,
  }));
}
