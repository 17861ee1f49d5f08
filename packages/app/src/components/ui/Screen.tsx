import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useFocusedInputScroll } from "../../hooks/useFocusedInputScroll";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { createThemedStyles, spacing } from "../../theme";
import { ActionBar } from "./ActionBar";
import { BackButton } from "./BackButton";
import { OfflinePill } from "./OfflinePill";
import { Row } from "./Row";
import { Text } from "./Text";

interface ScreenProps {
  title: string;
  children: ReactNode;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** False when children is a list that scrolls by itself and sets its own padding. */
  isScrollable?: boolean;
  headerActions?: ReactNode;
  /** Stays at the foot of the screen, above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  title,
  children,
  isTab = false,
  isScrollable = true,
  headerActions,
  footer,
  onRefresh,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const focusedInputScroll = useFocusedInputScroll();
  const bottomInset = isTab || footer ? 0 : insets.bottom;

  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap="xs" style={isTab ? styles.tabHeader : styles.stackHeader}>
        {!isTab && <BackButton />}
        <Text
          role="heading"
          variant={isTab ? "title" : "heading"}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.fill}
        >
          {title}
        </Text>
        <OfflinePill />
        {headerActions}
      </Row>
      {isScrollable ? (
        <ScrollView
          {...focusedInputScroll}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  tabHeader: { minHeight: 58, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  stackHeader: { minHeight: 50, paddingLeft: spacing.xs, paddingRight: spacing.md },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
