import { type Closures, getClosures } from "@sassafras/shared/trails/notices";
import { useMemo } from "react";

import { useNotices } from "../stores/feedStore";
import { useCurrentTime } from "./useCurrentTime";

/** The closures in effect now. closedTrailIds keeps its identity until its content changes. */
export function useClosures(preserveId: string): Closures {
  const closures = getClosures(useNotices(), preserveId, useCurrentTime());
  // Trail ids are slugs, so they contain no commas.
  const joinedIds = closures.closedTrailIds.join(",");
  const closedTrailIds = useMemo(() => (joinedIds ? joinedIds.split(",") : []), [joinedIds]);
  return { ...closures, closedTrailIds };
}
