import { memo, type ReactElement } from "react";
import { Platform } from "react-native";
import { UrlTile } from "react-native-maps";

import type { TileSource } from "../types";

const TILE_SIZE_PIXELS = 512;
const MAX_DISPLAY_ZOOM = 20;

/** Android does not decode a file URI, and iOS needs a plain path to accept spaces. */
function toDirectoryPath(directoryUri: string): string {
  return decodeURIComponent(directoryUri.replace(/^file:\/\//, "").replace(/\/$/, ""));
}

export const TileOverlay = memo(function TileOverlay(tiles: TileSource): ReactElement {
  const { urlTemplate, directoryUri, minNativeZoom, maxNativeZoom } = tiles;
  // Online, Android dereferences null for a tile below minimumZ, so only a pack sets it.
  const packProps = directoryUri
    ? { tileCachePath: toDirectoryPath(directoryUri), offlineMode: true, minimumZ: minNativeZoom }
    : null;
  return (
    <UrlTile
      urlTemplate={urlTemplate}
      tileSize={TILE_SIZE_PIXELS}
      maximumNativeZ={maxNativeZoom}
      maximumZ={MAX_DISPLAY_ZOOM}
      shouldReplaceMapContent
      zIndex={-1}
      {...packProps}
    />
  );
});

/** iOS has no map type without a base map. An overlay that loads nothing replaces it. */
export function EmptyTileOverlay(): ReactElement | null {
  if (Platform.OS !== "ios") return null;
  return (
    <UrlTile
      urlTemplate="file:///{z}/{x}/{y}"
      tileSize={TILE_SIZE_PIXELS}
      // offlineMode takes effect only with maximumNativeZ.
      maximumNativeZ={MAX_DISPLAY_ZOOM}
      offlineMode
      shouldReplaceMapContent
      zIndex={-1}
    />
  );
}
