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

export function OpenStatusPill({ status }: { status: OpenStatusText | null }): ReactElement | null {
  return status && <Pill label={status.label} tone={TONES[status.kind]} />;
}
