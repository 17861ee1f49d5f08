import type { PointOfInterestKind } from "@sassafras/shared/api";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { fixedColors, radii, shadows } from "../../theme";
import { trailMapColors } from "../../theme/trailMapColors";
import { Icon, Text } from "../ui";

const GLYPH_SIZE = 14;
/** Ionicons has no bench. */
const BENCH_PATH = "M2 3h10v3H2zM1 7h12v2H1zM2.5 9H4v3H2.5zM10 9h1.5v3H10z";

function Glyph({ kind }: { kind: PointOfInterestKind }): ReactElement {
  switch (kind) {
    case "viewpoint":
      return <Icon name="binoculars" size={GLYPH_SIZE} tint={fixedColors.white} />;
    case "feature":
      return <Icon name="star" size={GLYPH_SIZE - 2} tint={fixedColors.white} />;
    case "bench":
      return (
        <Svg width={GLYPH_SIZE} height={GLYPH_SIZE}>
          <Path d={BENCH_PATH} fill={fixedColors.white} />
        </Svg>
      );
    case "parking":
    case "restroom":
      return (
        <Text
          variant={kind === "parking" ? "pill" : "fine"}
          allowFontScaling={false}
          style={styles.letters}
        >
          {kind === "parking" ? "P" : "WC"}
        </Text>
      );
  }
}

interface PoiSymbolProps {
  kind: PointOfInterestKind;
  /** The selected point, or the lot that guidance leads to. */
  isActive?: boolean;
}

/** The symbol of a point of interest, on the map and in lists. Text beside it carries the name. */
export function PoiSymbol({ kind, isActive = false }: PoiSymbolProps): ReactElement {
  return (
    <View aria-hidden style={[styles.symbol, isActive && styles.active]}>
      <Glyph kind={kind} />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    minWidth: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.small + 1,
    borderWidth: 1.5,
    borderColor: fixedColors.white,
    backgroundColor: trailMapColors.poi,
    boxShadow: shadows.raised,
  },
  active: { minWidth: 30, height: 30, backgroundColor: trailMapColors.activePoi },
  letters: { color: fixedColors.white, letterSpacing: -0.4 },
});
