import type { Bounds, MapMarker } from "@sassafras/map";
import { toLatLng } from "@sassafras/shared/geo/bounds";
import { layOutMarkers, type PlacedMarker } from "@sassafras/shared/trails/markerLayout";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";
import { useMemo } from "react";

import { POI_KIND_LABELS } from "../../domain/trailText";
import { Row } from "../ui";
import { PoiSymbol } from "./PoiSymbol";
import { type Selection, selectTrails } from "./selection";
import { TrailBlaze } from "./TrailBlaze";

/** Markers this far outside the viewport, as a share of its size, are ready for a pan. */
const OVERSCAN_RATIO = 0.5;

interface TrailMarkerOptions {
  model: TrailModel;
  closedTrailIds: readonly string[];
  /** Always shown, and highlighted. */
  activePoiId: string | undefined;
  /** Always shown while no other point is active. */
  targetLotId: string | undefined;
  metersPerPoint: number;
  visibleBounds: Bounds | undefined;
  onSelect: (selection: Selection | undefined) => void;
}

function createMarker(
  marker: PlacedMarker,
  options: Pick<TrailMarkerOptions, "model" | "closedTrailIds" | "activePoiId" | "onSelect">,
): MapMarker {
  const { model, closedTrailIds, activePoiId, onSelect } = options;
  const placement = { id: marker.id, position: toLatLng(marker.position) };
  if (marker.kind === "poi") {
    const { poi } = marker;
    return {
      ...placement,
      accessibilityLabel: `${POI_KIND_LABELS[poi.kind]} marker: ${poi.name}`,
      content: <PoiSymbol kind={poi.kind} isActive={poi.id === activePoiId} />,
      onPress: () => onSelect({ kind: "poi", id: poi.id }),
    };
  }
  const { trailIds } = marker;
  const trails = model.bundle.trails.filter((trail) => trailIds.includes(trail.id));
  return {
    ...placement,
    accessibilityLabel: `Blaze: ${trails.map((trail) => trail.name).join(" and ")}`,
    content: (
      <Row gap="xxs">
        {trails.map((trail) => (
          <TrailBlaze
            key={trail.id}
            trail={trail}
            isClosed={closedTrailIds.includes(trail.id)}
            isMarker
          />
        ))}
      </Row>
    ),
    onPress: () => onSelect(selectTrails(trailIds)),
  };
}

function isNearBounds({ position: { lat, lng } }: MapMarker, bounds: Bounds): boolean {
  const latMargin = (bounds.north - bounds.south) * OVERSCAN_RATIO;
  const lngMargin = (bounds.east - bounds.west) * OVERSCAN_RATIO;
  return (
    lat >= bounds.south - latMargin &&
    lat <= bounds.north + latMargin &&
    lng >= bounds.west - lngMargin &&
    lng <= bounds.east + lngMargin
  );
}

/** The blazes and points of interest around the viewport. A pan changes no marker that stays. */
export function useTrailMarkers(options: TrailMarkerOptions): MapMarker[] {
  const { model, closedTrailIds, activePoiId, metersPerPoint, visibleBounds, onSelect } = options;
  const pinnedPoiId = activePoiId ?? options.targetLotId;
  const markers = useMemo(
    () =>
      layOutMarkers(
        model.network.ruler,
        model.chains,
        model.bundle.pois,
        pinnedPoiId,
        metersPerPoint,
      ).map((marker) => createMarker(marker, { model, closedTrailIds, activePoiId, onSelect })),
    [model, closedTrailIds, activePoiId, pinnedPoiId, metersPerPoint, onSelect],
  );
  return useMemo(
    () => (visibleBounds ? markers.filter((marker) => isNearBounds(marker, visibleBounds)) : []),
    [markers, visibleBounds],
  );
}
