import { useEffect, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { answerConfirmation, hideToast } from "../../services/prompts";
import { usePromptStore } from "../../stores/promptStore";
import { createThemedStyles, radii, shadows, spacing } from "../../theme";
import { Button } from "./Button";
import { SheetFrame } from "./SheetFrame";
import { Text } from "./Text";

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and the action bar. */
const TOAST_OFFSET = 84;

/** Shows the prompts while no ModalSheet does. Mounted once, above the navigator. */
export function PromptHost(): ReactElement | null {
  return usePromptStore((state) => state.openSheetCount > 0) ? null : <Prompts />;
}

/** What services/prompts asks for. */
export function Prompts(): ReactElement {
  return (
    <>
      <Toast />
      <ConfirmationSheet />
    </>
  );
}

function Toast(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = usePromptStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + TOAST_OFFSET }]}>
      <Text variant="note" color="background" isCentered>
        {toast.message}
      </Text>
    </View>
  );
}

function ConfirmationSheet(): ReactElement | null {
  const styles = useStyles();
  const confirmation = usePromptStore((state) => state.confirmation);

  // A sheet makes no room for a keyboard that was open before it.
  useEffect(() => {
    if (confirmation) Keyboard.dismiss();
  }, [confirmation]);

  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive } = confirmation;
  return (
    <SheetFrame title={title} isVisible onClose={() => answerConfirmation(false)}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "filled"}
        onPress={() => answerConfirmation(true)}
      />
      <Button label={cancelLabel} variant="tonal" onPress={() => answerConfirmation(false)} />
    </SheetFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "90%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
  message: { marginBottom: spacing.sm },
}));
