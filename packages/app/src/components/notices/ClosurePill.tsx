import { formatCount } from "@sassafras/shared/units/format";
import type { ReactElement } from "react";

import { useClosures } from "../../hooks/useClosures";
import { Pill } from "../ui";

/** Counts the closed trails. A closure of the whole preserve is part of its open status instead. */
export function ClosurePill({ preserveId }: { preserveId: string }): ReactElement | null {
  const { preserveClosure, closedTrailIds } = useClosures(preserveId);
  if (preserveClosure || closedTrailIds.length === 0) return null;
  const label = `${formatCount(closedTrailIds.length, "trail")} closed`;
  return <Pill label={label} tone="warning" icon="warning" />;
}
