import type { Preserve } from "@sassafras/shared/api";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useBundles } from "../../stores/feedStore";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import { formatCounty } from "../preserves/preserveText";
import { FormField, Icon, ListRow, ModalSheet, PreservePhoto, Text, Touchable } from "../ui";

interface PreserveFieldProps {
  preserveId: string;
  preserveName: string;
  /** A recorded walk fixes the preserve. */
  isLocked: boolean;
  error?: string;
  onChange: (preserve: Preserve) => void;
}

export function PreserveField({
  preserveId,
  preserveName,
  isLocked,
  error,
  onChange,
}: PreserveFieldProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const preserves = useBundles().map((bundle) => bundle.preserve);

  function selectPreserve(preserve: Preserve): void {
    setIsOpen(false);
    if (preserve.id !== preserveId) onChange(preserve);
  }

  return (
    <FormField label="Preserve" error={error}>
      <Touchable
        aria-label={`Preserve, ${preserveName || "none selected"}`}
        disabled={isLocked}
        onPress={() => setIsOpen(true)}
        style={[styles.input, isLocked && styles.locked, Boolean(error) && styles.invalid]}
      >
        <Text variant="input" color={preserveName ? "text" : "textMuted"} style={styles.value}>
          {preserveName || "Where did you walk?"}
        </Text>
        {!isLocked && <Icon name="chevron-down" size={18} color="textMuted" />}
      </Touchable>
      <ModalSheet title="Where did you walk?" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        {preserves.length === 0 && (
          <Text color="textSecondary">
            The preserves have not loaded yet. Connect once, and they will be here offline too.
          </Text>
        )}
        <View>
          {preserves.map((preserve, index) => (
            <ListRow
              key={preserve.id}
              title={preserve.name}
              subtitle={formatCounty(preserve)}
              leading={<PreservePhoto preserveId={preserve.id} style={styles.photo} />}
              trailing={
                preserve.id === preserveId ? <Icon name="checkmark" color="primary" /> : null
              }
              accessibilityLabel={
                preserve.id === preserveId ? `${preserve.name}, selected` : preserve.name
              }
              hasDivider={index < preserves.length - 1}
              onPress={() => selectPreserve(preserve)}
            />
          ))}
        </View>
      </ModalSheet>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  locked: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
  photo: { width: sizes.touchTarget, height: sizes.touchTarget },
}));
