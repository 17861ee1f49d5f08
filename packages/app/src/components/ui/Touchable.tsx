import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { PRESSED_OPACITY } from "../../theme";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Adds the app's pressed state to the style of a Pressable. */
export function addPressedState(style?: StyleProp<ViewStyle>): PressableProps["style"] {
  return ({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }];
}

/** A Pressable with the button role and the app's pressed state. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return <Pressable role="button" style={addPressedState(style)} {...props} />;
}
