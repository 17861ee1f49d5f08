import type { MapMarker } from "@sassafras/map";
import type OpenLayersMap from "ol/Map";
import Overlay from "ol/Overlay";
import { type ReactElement, useEffect, useState } from "react";
import { createPortal } from "react-dom";

import { toCoordinate } from "./features";

interface MarkerOverlayProps {
  map: OpenLayersMap;
  marker: Omit<MapMarker, "id">;
  isTopmost?: boolean;
}

export function MarkerOverlay({ map, marker, isTopmost }: MarkerOverlayProps): ReactElement {
  const { position, content, accessibilityLabel, onPress } = marker;
  const [element] = useState(() => document.createElement("div"));
  const [overlay] = useState(
    () =>
      new Overlay({
        element,
        positioning: "center-center",
        insertFirst: false,
        stopEvent: false,
        className: isTopmost ? "map-marker map-marker-topmost" : "map-marker",
      }),
  );

  useEffect(() => {
    map.addOverlay(overlay);
    return () => void map.removeOverlay(overlay);
  }, [map, overlay]);

  useEffect(() => overlay.setPosition(toCoordinate(position)), [overlay, position]);

  // A phone draws a marker's content as a picture, so the content itself receives no press.
  const picture = (
    <div className="map-marker-content" aria-hidden>
      {content}
    </div>
  );
  return createPortal(
    onPress ? (
      <button type="button" aria-label={accessibilityLabel} onClick={onPress}>
        {picture}
      </button>
    ) : (
      <div role="img" aria-label={accessibilityLabel}>
        {picture}
      </div>
    ),
    element,
  );
}
