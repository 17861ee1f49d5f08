import type { OpenStatusText } from "@sassafras/shared/preserves/openStatusText";
import type { ReactElement } from "react";

import type { Tone } from "../../theme";
import { Pill } from "../ui";

const TONES: Record<OpenStatusText["kind"], Tone> = {
  open: "success",
  closingSoon: "warning",
  closed: "neutral",
  closedByNotice: "danger",
};

interface OpenStatusPillProps {
  status: OpenStatusText | null;
  /** True when status.detail follows the pill, which then does not repeat the opening time. */
  isBesideDetail?: boolean;
}

export function OpenStatusPill({
  status,
  isBesideDetail = false,
}: OpenStatusPillProps): ReactElement | null {
  if (!status) return null;
  const label = isBesideDetail && status.kind === "closed" ? "Closed" : status.label;
  return <Pill label={label} tone={TONES[status.kind]} />;
}
