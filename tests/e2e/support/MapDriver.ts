import type { Page } from "@playwright/test";
import type { LatLng, MapLine, TileSource, UserLocation, Viewport } from "@sassafras/map";

/** Reads and presses the visible map. Markers are found by role and label, like any control. */
export class MapDriver {
  constructor(private readonly page: Page) {}

  /** Clicks the screen where position is drawn, so a view that covers it receives the click. */
  async press({ lat, lng }: LatLng): Promise<void> {
    const { x, y } = await this.page.evaluate(
      (position) => window.previewBridge!.getMap().getPoint(position),
      { lat, lng },
    );
    await this.page.mouse.click(x, y);
  }

  getViewport(): Promise<Viewport> {
    return this.page.evaluate(() => window.previewBridge!.getMap().viewport);
  }

  getLines(): Promise<MapLine[]> {
    return this.page.evaluate(() => window.previewBridge!.getMap().props.lines ?? []);
  }

  getUserLocation(): Promise<UserLocation | null> {
    return this.page.evaluate(() => window.previewBridge!.getMap().props.userLocation ?? null);
  }

  getTileSource(): Promise<TileSource | null> {
    return this.page.evaluate(() => window.previewBridge!.getMap().props.tiles);
  }

  /** How many images the current tile source has loaded. */
  getLoadedTileCount(): Promise<number> {
    return this.page.evaluate(() => window.previewBridge!.getMap().loadedTileCount);
  }
}
