import type { Preserve } from "@sassafras/shared/api";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, spacing } from "../../theme";
import { FavoriteButton } from "../favorites/FavoriteButton";
import { BackButton, OfflinePill, Row, Text } from "../ui";
import { StatusBarScrim } from "./StatusBarScrim";

export const DETAIL_HEADER_HEIGHT = 56;

interface DetailHeaderProps {
  preserve: Preserve;
  /** True once the photo has scrolled away. */
  isOpaque: boolean;
}

/** Floats over the photo, and becomes a title bar when the content scrolls under it. */
export function DetailHeader({ preserve, isOpaque }: DetailHeaderProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row
      style={[
        styles.header,
        { paddingTop: top, height: top + DETAIL_HEADER_HEIGHT },
        isOpaque && styles.opaque,
      ]}
    >
      {!isOpaque && preserve.photos.length > 0 && <StatusBarScrim />}
      <BackButton isFloating={!isOpaque} />
      <View style={styles.title}>
        {isOpaque && (
          <Text aria-hidden variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {preserve.name}
          </Text>
        )}
      </View>
      <OfflinePill />
      <FavoriteButton preserveId={preserve.id} isFloating={!isOpaque} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.md,
    pointerEvents: "box-none",
  },
  opaque: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: "auto",
  },
  title: { flex: 1, pointerEvents: "none" },
}));
