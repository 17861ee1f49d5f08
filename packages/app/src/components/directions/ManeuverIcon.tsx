import type { Maneuver } from "@sassafras/shared/api";
import type { ReactElement } from "react";
import Svg, { G, Path } from "react-native-svg";

import { Icon, type IconName } from "../ui";

/** Paths on a 24-point grid. Ionicons has no turn arrows, so these follow its stroke. */
interface Arrow {
  path: string;
  /** The road not taken, drawn faintly. */
  otherRoad?: string;
  isMirrored?: boolean;
}

const SLIGHT_RIGHT: Arrow = { path: "M8 21v-7l9-9.5M10.5 4.5H17V11" };
const RIGHT: Arrow = { path: "M6 21v-8a4 4 0 0 1 4-4h10M15.5 4.5 20 9l-4.5 4.5" };
const SHARP_RIGHT: Arrow = { path: "M6 21V4l13 13M19 10.5V17h-6.5" };
const FORK_RIGHT: Arrow = { path: "M12 21v-8l7.5-8M13.5 5h6v6", otherRoad: "M12 13 4.5 5" };
const RAMP_RIGHT: Arrow = { path: "M7 21v-2c0-4 5-6 12-12M13 7h6v6", otherRoad: "M7 21V3" };

function mirrorArrow(arrow: Arrow): Arrow {
  return { ...arrow, isMirrored: true };
}

const SYMBOLS: Record<Maneuver, Arrow | IconName> = {
  depart: "car",
  arrive: "flag",
  ferry: "boat",
  straight: { path: "M12 21V4M7 9l5-5 5 5" },
  slight_right: SLIGHT_RIGHT,
  slight_left: mirrorArrow(SLIGHT_RIGHT),
  right: RIGHT,
  left: mirrorArrow(RIGHT),
  sharp_right: SHARP_RIGHT,
  sharp_left: mirrorArrow(SHARP_RIGHT),
  fork_right: FORK_RIGHT,
  fork_left: mirrorArrow(FORK_RIGHT),
  ramp_right: RAMP_RIGHT,
  ramp_left: mirrorArrow(RAMP_RIGHT),
  exit_right: RAMP_RIGHT,
  exit_left: mirrorArrow(RAMP_RIGHT),
  u_turn: { path: "M18 21V9a5 5 0 0 0-10 0v8M3.5 12.5 8 17l4.5-4.5" },
  merge: { path: "M18 21c0-4-6-5-6-10V4M7.5 8.5 12 4l4.5 4.5M6 21c0-4 6-5 6-10" },
  roundabout: {
    path: "M13 22v-4a6.5 6.5 0 1 0-6.5-6.5M3 8.5 6.5 12 10 8.5",
    otherRoad: "M6.5 11.5A6.5 6.5 0 0 0 13 18",
  },
};

interface ManeuverIconProps {
  maneuver: Maneuver;
  size: number;
  tint: string;
}

export function ManeuverIcon({ maneuver, size, tint }: ManeuverIconProps): ReactElement {
  const symbol = SYMBOLS[maneuver];
  if (typeof symbol === "string") return <Icon name={symbol} size={size - 2} tint={tint} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G
        fill="none"
        stroke={tint}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={symbol.isMirrored ? "matrix(-1 0 0 1 24 0)" : undefined}
      >
        {symbol.otherRoad ? <Path d={symbol.otherRoad} opacity={0.35} /> : null}
        <Path d={symbol.path} />
      </G>
    </Svg>
  );
}
