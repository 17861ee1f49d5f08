import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { MAP_COLORS } from "./colors";
import type { UserLocation } from "./types";

/** Android rasterizes a marker at its layout size, which must contain the cone at any angle. */
const CONE_SIZE = 96;
const CONE_VIEW_BOX = "-48 -48 96 96";
const LABELED_WIDTH = 176;

export function getUserLocationLabel({ label }: Pick<UserLocation, "label">): string {
  return label ? `Your position, ${label}` : "Your position";
}

/** The dot, its heading cone and its label. The map draws the accuracy circle, in meters. */
export function UserLocationDot(
  props: Pick<UserLocation, "headingDegrees" | "label">,
): ReactElement {
  const { headingDegrees, label } = props;
  return (
    <View collapsable={false} style={[styles.container, label ? styles.labeled : null]}>
      {headingDegrees !== null && (
        <View style={[styles.cone, { transform: [{ rotate: `${headingDegrees}deg` }] }]}>
          <Svg width={CONE_SIZE} height={CONE_SIZE} viewBox={CONE_VIEW_BOX}>
            <Defs>
              <LinearGradient id="headingCone" x1="0" y1="1" x2="0" y2="0">
                <Stop offset="0" stopColor={MAP_COLORS.userLocation} stopOpacity={0.75} />
                <Stop offset="1" stopColor={MAP_COLORS.userLocation} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d="M-4 0 L-22 -41 A47 47 0 0 1 22 -41 L4 0 Z" fill="url(#headingCone)" />
          </Svg>
        </View>
      )}
      <View>
        <Svg width={24} height={24} viewBox="-12 -12 24 24">
          <Circle r={12} fill={MAP_COLORS.accuracyFill} />
          <Circle r={10.5} fill={MAP_COLORS.userLocationRing} />
          <Circle r={7.5} fill={MAP_COLORS.userLocation} />
        </Svg>
      </View>
      {label ? (
        <View style={styles.label}>
          <Text numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.labelText}>
            {label}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: CONE_SIZE,
    height: CONE_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  labeled: { width: LABELED_WIDTH },
  cone: { position: "absolute" },
  label: {
    position: "absolute",
    top: CONE_SIZE / 2 + 16,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
    backgroundColor: MAP_COLORS.labelBackground,
  },
  labelText: { color: MAP_COLORS.labelText, fontSize: 12, fontWeight: "600" },
});
