import type { ReactElement } from "react";

import { usePackRecord } from "../../stores/packStore";
import { Pill } from "../ui";

interface PackPillProps {
  preserveId: string;
  /** The quiet form for list rows. */
  isCompact?: boolean;
}

/** Marks a preserve whose pack is on the phone, stale or not. */
export function PackPill({ preserveId, isCompact = false }: PackPillProps): ReactElement | null {
  if (!usePackRecord(preserveId)?.installed) return null;
  return isCompact ? (
    <Pill label="Saved" icon="download-outline" />
  ) : (
    <Pill label="Saved offline" icon="checkmark-circle" tone="success" />
  );
}
