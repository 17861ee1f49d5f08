import type { Adapters, LocationFix } from "@sassafras/app/src/adapters/types";
import type { LatLng } from "@sassafras/map";

import {
  createDeviceStore,
  type DeviceSettings,
  type DeviceState,
  type DeviceStore,
} from "./deviceState";
import { createMemoryFileStore, type FileStore } from "./fileStore";
import { createFileSystemStandIn } from "./fileSystem";
import { createImagePickerStandIn, createMemoryImageProcessor } from "./images";
import {
  ASYNC_STORAGE_LIMITS,
  createKeyValueStandIn,
  type EntryStore,
  SECURE_STORE_LIMITS,
} from "./keyValueStorage";
import { createLocationStandIn } from "./location";
import { PlainDatePicker } from "./PlainDatePicker";
import { createPlainMapStandIn, type MountedMap } from "./plainMap";
import { createSystemServiceStandIns } from "./systemServices";

export interface DeviceControls {
  store: DeviceStore;
  getState: () => DeviceState;
  setState: (settings: Partial<DeviceSettings>) => void;
  /** Sets the position and reports a new fix, also when the position is unchanged. */
  moveTo: (position: LatLng) => void;
  emitFix: (fix: LocationFix) => void;
  /** The sorted paths of all files in the document directory. */
  listFiles: () => string[];
  getMap: () => MountedMap;
}

export interface StandIns {
  adapters: Adapters;
  controls: DeviceControls;
}

/** Replacements for the in-memory stores. */
export interface PersistentStores {
  files: FileStore;
  keyValueEntries: EntryStore;
  secureEntries: EntryStore;
}

/** Creates a simulated phone: the adapters that AppRoot takes, and the controls that drive them. */
export function createStandIns(
  settings: Partial<DeviceSettings> = {},
  stores?: PersistentStores,
): StandIns {
  const device = createDeviceStore(settings);
  const cacheFiles = new Map<string, Uint8Array>();
  const { files, keyValueEntries, secureEntries } = stores ?? {
    files: createMemoryFileStore(cacheFiles),
    keyValueEntries: new Map<string, string>(),
    secureEntries: new Map<string, string>(),
  };
  const location = createLocationStandIn(device);
  const map = createPlainMapStandIn();

  return {
    adapters: {
      ...createSystemServiceStandIns(device, files),
      mapView: map.MapView,
      location: location.adapter,
      fileSystem: createFileSystemStandIn(device, files),
      keyValueStorage: createKeyValueStandIn(device, keyValueEntries, ASYNC_STORAGE_LIMITS),
      secureStorage: createKeyValueStandIn(device, secureEntries, SECURE_STORE_LIMITS),
      imagePicker: createImagePickerStandIn(device, async () => device.getState().pickerImages),
      imageProcessor: createMemoryImageProcessor(cacheFiles),
      datePicker: PlainDatePicker,
    },
    controls: {
      store: device,
      getState: device.getState,
      setState: (changes) => device.setState(changes),
      moveTo: ({ lat, lng }) => device.setState({ position: { lat, lng } }),
      emitFix: location.emitFix,
      listFiles: () => files.listPaths().sort(),
      getMap: map.getMap,
    },
  };
}
