import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { REDUCED_MAX_FONT_SCALE, shadows } from "../../theme";
import { Banner, type BannerProps } from "../ui";

/** A banner that floats over the map. One with a title is announced to screen readers. */
export function MapBanner(props: BannerProps): ReactElement {
  return (
    <Banner
      isAlert={props.title !== undefined}
      {...props}
      maxFontScale={REDUCED_MAX_FONT_SCALE}
      style={styles.floating}
    />
  );
}

const styles = StyleSheet.create({ floating: { boxShadow: shadows.floating } });
