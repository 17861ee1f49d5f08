import { NativeMapView } from "@sassafras/map/native";

import type { Adapters } from "../types";
import { calendar } from "./calendar";
import { DeviceDatePicker } from "./DeviceDatePicker";
import { fileSystem } from "./fileSystem";
import { haptics } from "./haptics";
import { imagePicker } from "./imagePicker";
import { imageProcessor } from "./imageProcessor";
import { keepAwake } from "./keepAwake";
import { linking } from "./linking";
import { location } from "./location";
import { createNetworkAdapter } from "./network";
import { sharing } from "./sharing";
import { keyValueStorage, secureStorage } from "./storage";

export function createDeviceAdapters(): Adapters {
  return {
    mapView: NativeMapView,
    location,
    network: createNetworkAdapter(),
    fileSystem,
    keyValueStorage,
    secureStorage,
    imagePicker,
    imageProcessor,
    sharing,
    datePicker: DeviceDatePicker,
    calendar,
    linking,
    haptics,
    keepAwake,
  };
}
