import type { Page } from "@playwright/test";
import type { LocationFix } from "@sassafras/app/src/adapters/types";
import type { LatLng } from "@sassafras/map";
import type {} from "@sassafras/preview/src/bridge";
import type { DeviceSettings, DeviceState } from "@sassafras/stand-ins/deviceState";

/** Sets the simulated phone's sensors and settings, and reads what the app requested from it. */
export class DeviceDriver {
  /** The settings for the first launch. Null after it. */
  private initialSettings: Partial<DeviceSettings> | null;

  constructor(
    private readonly page: Page,
    settings: Partial<DeviceSettings>,
  ) {
    this.initialSettings = { ...settings };
  }

  /** AppDriver calls this before each launch. */
  async installSettings(): Promise<void> {
    if (!this.initialSettings) return;
    await this.page.addInitScript(
      (settings) => void (window.previewInitialSettings = settings),
      this.initialSettings,
    );
    this.initialSettings = null;
  }

  /** Also works before the first launch. Settings survive a restart. */
  async setState(settings: Partial<DeviceSettings>): Promise<void> {
    if (this.initialSettings) {
      Object.assign(this.initialSettings, settings);
    } else {
      await this.page.evaluate((value) => window.previewBridge!.controls.setState(value), settings);
    }
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.previewBridge!.controls.getState());
  }

  /** Reports a fix at position, with the time of the page's clock. */
  moveTo({ lat, lng }: LatLng): Promise<void> {
    return this.setState({ position: { lat, lng } });
  }

  emitFix(fix: LocationFix): Promise<void> {
    return this.page.evaluate((value) => window.previewBridge!.controls.emitFix(value), fix);
  }

  listFiles(): Promise<string[]> {
    return this.page.evaluate(() => window.previewBridge!.controls.listFiles());
  }
}
