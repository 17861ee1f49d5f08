import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, radii, spacing } from "../../theme";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

export interface ModalSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The modal and its panel. overlay is drawn over both. Screens use ModalSheet. */
export function SheetFrame({
  title,
  isVisible,
  onClose,
  children,
  overlay,
}: ModalSheetProps & { overlay?: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <Row style={styles.header}>
            <Text role="heading" variant="name" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    maxHeight: "85%",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
