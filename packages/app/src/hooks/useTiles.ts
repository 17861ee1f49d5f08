import type { TileSource } from "@sassafras/map";
import { getAbsoluteUrl, type PackPart } from "@sassafras/shared/api";
import { useMemo } from "react";

import { getAdapters } from "../adapters/registry";
import { getPartPath } from "../services/packs/partFiles";
import { useBundle, useFeedStore } from "../stores/feedStore";
import { useIsOnline } from "../stores/networkStore";
import { selectPackRecord, usePackStore } from "../stores/packStore";

type ZoomRange = Pick<TileSource, "minNativeZoom" | "maxNativeZoom">;

const REGION_URL_TEMPLATE = "/tiles/region/{z}/{x}/{y}.png";
const REGION_ZOOMS: ZoomRange = { minNativeZoom: 5, maxNativeZoom: 13 };
const OVERVIEW_ZOOMS: ZoomRange = { minNativeZoom: 5, maxNativeZoom: 9 };
const PRESERVE_ZOOMS: ZoomRange = { minNativeZoom: 12, maxNativeZoom: 17 };

function createRemoteSource(urlTemplate: string, zooms: ZoomRange): TileSource {
  return { urlTemplate: getAbsoluteUrl(urlTemplate), ...zooms };
}

function createLocalSource(archive: PackPart, zooms: ZoomRange): TileSource {
  const directoryUri = getAdapters().fileSystem.getUri(getPartPath(archive));
  return { ...createRemoteSource(REGION_URL_TEMPLATE, zooms), directoryUri };
}

/** The server's tiles of the region, or the installed overview when the server does not answer. */
export function useRegionTiles(): TileSource | null {
  const isOnline = useIsOnline();
  const isServerResponsive = useFeedStore((state) => state.isServerResponsive);
  const hasServerMap = useFeedStore((state) => state.index?.data.overview !== null);
  const overview = usePackStore((state) =>
    isOnline && isServerResponsive ? null : state.overview,
  );

  return useMemo(() => {
    if (overview) return createLocalSource(overview, OVERVIEW_ZOOMS);
    return isOnline && hasServerMap ? createRemoteSource(REGION_URL_TEMPLATE, REGION_ZOOMS) : null;
  }, [overview, isOnline, hasServerMap]);
}

/** An installed pack is read first, online too, since requests hang with one bar of signal. */
export function usePreserveTiles(preserveId: string): TileSource | null {
  const isOnline = useIsOnline();
  const urlTemplate = useBundle(preserveId)?.preserve.tileUrlTemplate;
  const archive = usePackStore((state) =>
    selectPackRecord(state, preserveId)?.installed?.parts.find(({ kind }) => kind === "tiles"),
  );
  const remoteTemplate = !archive && isOnline ? urlTemplate : null;

  return useMemo(() => {
    if (archive) return createLocalSource(archive, PRESERVE_ZOOMS);
    return remoteTemplate ? createRemoteSource(remoteTemplate, PRESERVE_ZOOMS) : null;
  }, [archive, remoteTemplate]);
}
