import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, radii, spacing } from "../../theme";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

interface ModalSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet over the whole screen, for a choice or a short piece of information. */
export function ModalSheet({ title, isVisible, onClose, children }: ModalSheetProps): ReactElement {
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
        <View style={styles.sheet}>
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
