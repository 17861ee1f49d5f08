import { MAP_COLORS, type TileSource } from "@sassafras/map";
import { DOCUMENT_DIRECTORY_URI, type FileStore } from "@sassafras/stand-ins/fileStore";
import type ImageTile from "ol/ImageTile";
import TileLayer from "ol/layer/Tile";
import XyzSource from "ol/source/XYZ";

import { loadImage } from "../phone/browserImages";

const TILE_SIZE_PIXELS = 512;
/** react-native-maps scales an ancestor of a missing pack tile from this many levels up. */
const MAX_ANCESTOR_DEPTH = 3;

/** The URL of the image that covers a tile, and how many zoom levels above the tile it is. */
function findPackTile(
  files: FileStore,
  directoryUri: string,
  [z = 0, x = 0, y = 0]: number[],
): { url: string; depth: number } | null {
  const directory = directoryUri.slice(DOCUMENT_DIRECTORY_URI.length).replace(/\/$/, "");
  for (let depth = 0; depth <= MAX_ANCESTOR_DEPTH; depth++) {
    const path = `${directory}/${z - depth}/${x >> depth}/${y >> depth}`;
    if (files.getSize(path) !== undefined) return { url: files.getUri(path), depth };
  }
  return null;
}

/** An opaque tile, so that OpenLayers cannot show a cached zoom level through a missing one. */
function drawTile(image: HTMLImageElement | null, depth: number, coordinate: number[]) {
  const canvas = document.createElement("canvas");
  canvas.width = canvas.height = TILE_SIZE_PIXELS;
  const context = canvas.getContext("2d");
  if (!context) return canvas;
  context.fillStyle = MAP_COLORS.ground;
  context.fillRect(0, 0, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  if (image) {
    const [, x = 0, y = 0] = coordinate;
    const scale = 2 ** depth;
    context.scale(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
    context.drawImage(image, -(x % scale), -(y % scale), scale, scale);
  }
  return canvas;
}

/** Blank wherever react-native-maps is: below minNativeZoom, and where a tile fails to load. */
export function createTileLayer(
  tiles: TileSource,
  files: FileStore,
  onLoad: () => void,
): TileLayer {
  async function loadTile(tile: ImageTile, url: string): Promise<void> {
    const coordinate = tile.getTileCoord();
    const source = tiles.directoryUri
      ? findPackTile(files, tiles.directoryUri, coordinate)
      : { url, depth: 0 };
    const image = source && (await loadImage(source.url).catch(() => null));
    if (image) onLoad();
    const depth = source?.depth ?? 0;
    tile.setImage(image && depth === 0 ? image : drawTile(image, depth, coordinate));
  }

  return new TileLayer({
    // The layer's minZoom is exclusive.
    minZoom: tiles.minNativeZoom - 0.01,
    zIndex: -1,
    source: new XyzSource({
      url: tiles.urlTemplate,
      tilePixelRatio: 2,
      minZoom: tiles.minNativeZoom,
      maxZoom: tiles.maxNativeZoom,
      transition: 0,
      tileLoadFunction: (tile, url) => void loadTile(tile as ImageTile, url),
    }),
  });
}
