import {
  createStandIns,
  type DeviceControls,
  type StandIns,
} from "@sassafras/stand-ins/createStandIns";
import {
  DEFAULT_DEVICE_SETTINGS,
  type DeviceSettings,
  type DeviceStore,
} from "@sassafras/stand-ins/deviceState";
import { createImagePickerStandIn } from "@sassafras/stand-ins/images";

import { getApiBaseUrl } from "../addresses";
import { createBrowserMap } from "../map/createBrowserMap";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { canvasImageProcessor, chooseImageFiles } from "./browserImages";
import { createBrowserEntryStore, openBrowserFileStore } from "./browserStores";
import { enforceOfflineMode } from "./offlineMode";

/** West Chester, Pennsylvania, near several of the sample's preserves. */
const FIRST_RUN_SETTINGS: Partial<DeviceSettings> = { position: { lat: 39.9607, lng: -75.6055 } };

/** The localStorage key of the device settings, which survive a restart as a phone's do. */
const DEVICE_SETTINGS_KEY = "device-settings";
const FIX_INTERVAL_MS = 1000;

function loadSettings(): Partial<DeviceSettings> {
  const json = localStorage.getItem(DEVICE_SETTINGS_KEY);
  return json ? JSON.parse(json) : (window.previewInitialSettings ?? FIRST_RUN_SETTINGS);
}

function persistSettings(device: DeviceStore): void {
  device.subscribe((state) => {
    const settings = Object.entries(state).filter(([name]) => name in DEFAULT_DEVICE_SETTINGS);
    localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(Object.fromEntries(settings)));
  });
}

/** A receiver also reports fixes while the user stands still. */
function repeatFixes({ getState, moveTo }: DeviceControls): void {
  setInterval(() => {
    const { position } = getState();
    if (position) moveTo(position);
  }, FIX_INTERVAL_MS);
}

/** react-native-web derives AppState from the document's visibility. */
function setForeground(isForeground: boolean): void {
  if (isForeground) {
    Reflect.deleteProperty(document, "visibilityState");
  } else {
    Object.defineProperty(document, "visibilityState", { value: "hidden", configurable: true });
  }
  document.dispatchEvent(new Event("visibilitychange"));
}

/** Creates the stand-ins that use the browser, and exposes their controls as previewBridge. */
export async function createBrowserDevice(): Promise<StandIns> {
  const files = await openBrowserFileStore();
  const { adapters, controls } = createStandIns(loadSettings(), {
    files,
    keyValueEntries: createBrowserEntryStore("storage"),
    secureEntries: createBrowserEntryStore("secure"),
  });
  const map = createBrowserMap({ files, onSecondaryPress: controls.moveTo });
  persistSettings(controls.store);
  repeatFixes(controls);
  await enforceOfflineMode(controls.store, getApiBaseUrl());
  window.previewBridge = { controls, getMap: map.getMap, setForeground };

  return {
    controls,
    adapters: {
      ...adapters,
      mapView: map.MapView,
      imagePicker: createImagePickerStandIn(controls.store, chooseImageFiles),
      imageProcessor: canvasImageProcessor,
      datePicker: BrowserDatePicker,
    },
  };
}
