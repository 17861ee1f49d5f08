import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import {
  fixedColors,
  fontFamilies,
  getContrastRatio,
  getReadableTextColor,
  shadows,
} from "../../theme";

interface BlazeProps {
  blaze: string;
  colorHex: string;
  /** The height, in points. */
  size?: number;
  /** Adds the white outline that separates a marker from the map. */
  isMarker?: boolean;
}

const MIN_CONTRAST_WITHOUT_OUTLINE = 1.5;

/** A trail's lettered color marker. It is decorative: the trail's name is always beside it. */
export function Blaze({ blaze, colorHex, size = 24, isMarker = false }: BlazeProps): ReactElement {
  const isPale = getContrastRatio(colorHex, fixedColors.white) < MIN_CONTRAST_WITHOUT_OUTLINE;
  const fontSize = size * (blaze.length > 1 ? 0.42 : 0.5);
  return (
    <View
      aria-hidden
      style={[
        styles.blaze,
        { height: size, minWidth: size * 0.84, borderRadius: size / 4, backgroundColor: colorHex },
        isMarker && styles.marker,
        isPale && styles.pale,
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.letter, { fontSize, color: getReadableTextColor(colorHex) }]}
      >
        {blaze}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  blaze: { alignItems: "center", justifyContent: "center", paddingHorizontal: 2 },
  marker: { borderWidth: 1.5, borderColor: fixedColors.white, boxShadow: shadows.raised },
  pale: { borderWidth: 1, borderColor: fixedColors.slate },
  letter: { fontFamily: fontFamilies.semibold },
});
