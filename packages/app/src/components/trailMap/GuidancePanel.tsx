import type { PointOfInterest } from "@sassafras/shared/api";
import type { TurnDirection } from "@sassafras/shared/trails/maneuvers";
import type { TrailModel } from "@sassafras/shared/trails/trailModel";
import { formatDuration, formatShortDistance } from "@sassafras/shared/units/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { getInstruction, type Instruction } from "../../domain/instruction";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { WalkBack } from "../../hooks/useWalkBack";
import { radii, sizes, spacing, useTheme } from "../../theme";
import { Banner, Icon, Row, Text } from "../ui";
import { LotPicker } from "./LotPicker";
import { SheetSummary } from "./MapSheet";
import { TrailBlaze } from "./TrailBlaze";

const SYMBOL_SIZE = 26;
/** Arrows on a 24-point grid. */
const TURN_PATHS: Record<TurnDirection, string> = {
  straight: "M12 21V4M6 10l6-6 6 6",
  left: "M18 21v-8a4 4 0 0 0-4-4H5M10 4L5 9l5 5",
  right: "M6 21v-8a4 4 0 0 1 4-4h9M14 4l5 5-5 5",
  slightLeft: "M16 21v-7L7 5M7 12V5h7",
  slightRight: "M8 21v-7l9-9M17 12V5h-7",
};

function InstructionSymbol({
  symbol,
}: {
  symbol: Instruction["symbol"] | undefined;
}): ReactElement {
  const { colors } = useTheme();
  // The map is north up, so a bearing points the same way on the map and in the symbol.
  const rotate = `${symbol?.kind === "bearing" ? symbol.degrees : 0}deg`;
  return (
    <View aria-hidden style={[styles.symbol, { backgroundColor: colors.successTint }]}>
      {!symbol || symbol.kind === "arrived" ? (
        <Icon name={symbol ? "car" : "locate"} size={SYMBOL_SIZE} color="success" />
      ) : (
        <View style={{ transform: [{ rotate }] }}>
          <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} viewBox="0 0 24 24">
            <Path
              d={TURN_PATHS[symbol.kind === "turn" ? symbol.direction : "straight"]}
              fill="none"
              stroke={colors.success}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
    </View>
  );
}

function formatProgress(walkBack: WalkBack | undefined, lotName: string): string {
  if (!walkBack) return `Back to ${lotName}`;
  const { route, seconds } = walkBack;
  if (route.kind === "arrived") return "Welcome back";
  if (route.kind === "direct") return `Bearing ${Math.round(route.bearingDegrees + 360) % 360}°`;
  return `${formatShortDistance(route.distanceMeters)} · ${formatDuration(seconds)} to ${lotName}`;
}

interface GuidancePanelProps {
  model: TrailModel;
  lot: PointOfInterest;
  /** Undefined while there is no position. */
  walkBack: WalkBack | undefined;
  onChooseLot: (lot: PointOfInterest) => void;
}

export function GuidancePanel({
  model,
  lot,
  walkBack,
  onChooseLot,
}: GuidancePanelProps): ReactElement {
  const instruction =
    walkBack && getInstruction(walkBack.tree, walkBack.route, model.bundle.trails, lot.name);
  useAnnouncement(instruction?.announcement);

  return (
    <SheetSummary>
      <View style={styles.content}>
        <Row gap="md">
          <InstructionSymbol symbol={instruction?.symbol} />
          <View style={styles.text}>
            <Text role="heading" variant="heading">
              {instruction?.text ?? "Waiting for your position"}
            </Text>
            <Text variant="note" color="textMuted">
              {formatProgress(walkBack, lot.name)}
            </Text>
          </View>
          {instruction?.trail && <TrailBlaze trail={instruction.trail} size={34} />}
        </Row>
        {instruction?.caution && <Banner tone="warning" message={instruction.caution} />}
        {model.lots.length > 1 && (
          <LotPicker lots={model.lots} targetLot={lot} onChoose={onChooseLot} />
        )}
      </View>
    </SheetSummary>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
  symbol: {
    width: sizes.button,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
  },
});
