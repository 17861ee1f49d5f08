import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.4;

/** True when the phone's text setting is so large that side-by-side columns would break words. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
