import type { TextStyle } from "react-native";

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 6, photo: 10, button: 12, card: 14, sheet: 22, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 48 } as const;

export const shadows = {
  floating: "0px 2px 10px rgba(15, 23, 42, 0.18)",
  raised: "0px 1px 3px rgba(15, 23, 42, 0.14)",
} as const;

/** iOS scales text by up to 3.6, at which a phone fits less than one word of a title on a line. */
export const MAX_FONT_SCALE = 2;
/** For titles, which are large already, and for text that floats over a map. */
export const REDUCED_MAX_FONT_SCALE = 1.5;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

/** One family for each face. With fontStyle or fontWeight, Android falls back to the system font. */
export const fontFamilies = {
  regular: "Inter_400Regular",
  italic: "Inter_400Regular_Italic",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  serif: "Fraunces_600SemiBold",
} as const;

export const typography = {
  hero: { fontFamily: fontFamilies.serif, fontSize: 64, lineHeight: 72 },
  title: { fontFamily: fontFamilies.serif, fontSize: 28, lineHeight: 34 },
  name: { fontFamily: fontFamilies.serif, fontSize: 19, lineHeight: 25 },
  figure: { fontFamily: fontFamilies.semibold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13.5, lineHeight: 18 },
  note: { fontFamily: fontFamilies.medium, fontSize: 13.5, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12.5, lineHeight: 17 },
  pill: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  fine: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  sectionLabel: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;
