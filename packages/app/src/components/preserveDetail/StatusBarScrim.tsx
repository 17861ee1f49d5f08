import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { fixedColors } from "../../theme";
import { OverlayStatusBar } from "../ui";

/** A light status bar on a fade that fills the parent, so that it is readable on a pale sky. */
export function StatusBarScrim(): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim]}>
      <OverlayStatusBar style="light" />
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={fixedColors.ink} stopOpacity={0.55} />
            <Stop offset="1" stopColor={fixedColors.ink} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { pointerEvents: "none" } });
