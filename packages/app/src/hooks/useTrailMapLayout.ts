import type { EdgeInsets } from "@sassafras/map";
import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "../theme";

/** The share of the window that the sheet at rest and the action bar may cover together. */
const MAX_COVERED_RATIO = { overview: 0.39, detail: 0.52 };

/** Several banners on a small phone must not leave the camera without any room. */
const MAX_HEADER_RATIO = 0.3;

export interface TrailMapLayout {
  /** The edges of the map that the header and the sheet cover. */
  mapPadding: EdgeInsets;
  sheet: {
    safeBottom: number;
    maxRestingHeight: number;
    maxHeight: number;
    onRestingHeightChange: (height: number) => void;
  };
  setHeaderHeight: (height: number) => void;
  setActionBarHeight: (height: number) => void;
}

/** Shares the window between the map, its header, the sheet and the action bar. */
export function useTrailMapLayout(isOverview: boolean, hasActionBar: boolean): TrailMapLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const toolbarHeight = insets.top + spacing.sm + sizes.touchTarget;
  const [headerHeight, setHeaderHeight] = useState(toolbarHeight);
  const [actionBarHeight, setActionBarHeight] = useState(sizes.button + insets.bottom);
  const [restingHeight, setRestingHeight] = useState(0);

  const top = Math.min(headerHeight, window.height * MAX_HEADER_RATIO);
  const mapPadding = useMemo(
    () => ({ top, right: 0, bottom: restingHeight, left: 0 }),
    [top, restingHeight],
  );
  const maxCoveredHeight = window.height * MAX_COVERED_RATIO[isOverview ? "overview" : "detail"];

  return {
    mapPadding,
    sheet: {
      safeBottom: hasActionBar ? actionBarHeight : insets.bottom,
      maxRestingHeight: Math.round(maxCoveredHeight),
      maxHeight: window.height - toolbarHeight - spacing.sm,
      onRestingHeightChange: setRestingHeight,
    },
    setHeaderHeight,
    setActionBarHeight,
  };
}
