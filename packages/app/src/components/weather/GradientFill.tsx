import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import type { Gradient } from "../../theme/weatherColors";

interface GradientFillProps {
  gradient: Gradient;
  direction: "horizontal" | "diagonal";
}

/** Fills its parent, behind the parent's other children. */
export function GradientFill({ gradient: [from, to], direction }: GradientFillProps): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2={direction === "diagonal" ? "1" : "0"}>
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
