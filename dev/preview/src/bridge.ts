import type { LatLng, MapViewProps, Viewport } from "@sassafras/map";
import type { DeviceControls } from "@sassafras/stand-ins/createStandIns";
import type { DeviceSettings } from "@sassafras/stand-ins/deviceState";

export interface VisibleMap {
  props: MapViewProps;
  viewport: Viewport;
  /** How many images the current tile source has loaded. */
  loadedTileCount: number;
  /** The window coordinates at which position is drawn. */
  getPoint: (position: LatLng) => { x: number; y: number };
}

/** What the app's window exposes to the panel and to Playwright. */
export interface PreviewBridge {
  controls: Omit<DeviceControls, "getMap">;
  getMap: () => VisibleMap;
  setForeground: (isForeground: boolean) => void;
}

declare global {
  interface Window {
    previewBridge?: PreviewBridge;
    /** Set by Playwright before the page loads, so that one export serves every backend. */
    previewApiBaseUrl?: string;
    /** Set by Playwright: the device's settings at the first launch. */
    previewInitialSettings?: Partial<DeviceSettings>;
  }
}
