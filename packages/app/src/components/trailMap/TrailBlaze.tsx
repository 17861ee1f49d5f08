import type { Trail } from "@sassafras/shared/api";
import type { ReactElement } from "react";

import { trailMapColors } from "../../theme/trailMapColors";
import { Blaze } from "../ui";

interface TrailBlazeProps {
  trail: Trail;
  isClosed?: boolean;
  size?: number;
  isMarker?: boolean;
}

/** A closed trail's blaze is gray, like its line. */
export function TrailBlaze({ trail, isClosed = false, ...props }: TrailBlazeProps): ReactElement {
  const colorHex = isClosed ? trailMapColors.closed : trail.colorHex;
  return <Blaze blaze={trail.blaze} colorHex={colorHex} {...props} />;
}
