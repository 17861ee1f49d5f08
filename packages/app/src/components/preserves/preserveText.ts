import type { Activity, Preserve } from "@sassafras/shared/api";

import type { IconName } from "../ui";

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  hike: "walk-outline",
  birding: "binoculars-outline",
  trail_run: "fitness-outline",
  nature_study: "leaf-outline",
  dog_walk: "paw-outline",
  snowshoe: "snow-outline",
};

export function formatCounty({ county, state }: Preserve): string {
  return county ? `${county} County, ${state}` : state;
}
