import type { Preserve } from "@sassafras/shared/api";
import { getDistanceMeters } from "@sassafras/shared/geo/distance";
import { OUTSIDE_PRESERVE_METERS } from "@sassafras/shared/trails/boundary";
import type { TrackingState } from "@sassafras/shared/trails/tracking";
import { formatMiles } from "@sassafras/shared/units/format";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { formatAge } from "../../domain/guidanceText";
import { useStaleFixAge } from "../../hooks/useStaleFixAge";
import { openSettings } from "../../services/links";
import type { LocationState } from "../../stores/locationStore";
import type { BannerProps } from "../ui";
import { MapBanner } from "./MapBanner";

const SETTINGS_ACTION = { label: "Settings", onPress: openSettings };

interface PositionBannerProps {
  preserve: Preserve;
  location: Pick<LocationState, "status" | "isApproximate">;
  tracking: TrackingState;
}

function describeMissingAccess({
  status,
}: PositionBannerProps["location"]): BannerProps | undefined {
  const title = "Position unavailable";
  switch (status) {
    case "denied":
    case "undetermined":
      return {
        title,
        footnote: "Allow location to see yourself on the map.",
        action: SETTINGS_ACTION,
      };
    case "servicesDisabled":
      return { title, footnote: "Location is turned off on this phone.", action: SETTINGS_ACTION };
    default:
      return undefined;
  }
}

function describePosition(
  props: PositionBannerProps,
  staleAgeMs: number | undefined,
): BannerProps | undefined {
  const { preserve, location, tracking } = props;
  const { position, isInaccurate } = tracking;
  if (isInaccurate && location.isApproximate) {
    return {
      title: "Finding your position…",
      footnote: "Turn on precise location to see yourself on the trail.",
      action: SETTINGS_ACTION,
    };
  }
  if (isInaccurate)
    return { title: "Finding your position…", footnote: "The signal is weak here." };
  if (!position) {
    if (location.status === "checking") return undefined;
    return location.status === "unavailable"
      ? { title: "Position unavailable", footnote: "The map still works." }
      : { title: "Finding your position…" };
  }

  if (staleAgeMs !== undefined) {
    return {
      tone: "warning",
      title: "No GPS signal.",
      message: `Your position is from ${formatAge(staleAgeMs)} ago.`,
    };
  }
  if (position.metersOutside <= OUTSIDE_PRESERVE_METERS) return undefined;
  return {
    icon: "car-outline",
    message: `You are ${formatMiles(getDistanceMeters(position.fix, preserve))} from ${preserve.name}.`,
    action: {
      label: "Directions",
      onPress: () => router.navigate(`/preserves/${preserve.id}/directions`),
    },
  };
}

/** Says why the dot is missing, old or off the map. */
export function PositionBanner(props: PositionBannerProps): ReactElement | null {
  const staleAgeMs = useStaleFixAge(props.tracking.position?.receivedAt);
  const banner = describeMissingAccess(props.location) ?? describePosition(props, staleAgeMs);
  return banner ? <MapBanner icon="locate-outline" {...banner} /> : null;
}
