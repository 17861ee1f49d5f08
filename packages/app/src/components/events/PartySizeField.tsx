import { MAX_PARTY_SIZE } from "@sassafras/shared/events/signUpForm";
import type { ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { createThemedStyles, radii, spacing } from "../../theme";
import { FormField, IconButton, Row, Text } from "../ui";

interface PartySizeFieldProps {
  value: number;
  error: string | undefined;
  onChange: (partySize: number) => void;
}

function formatPeople(partySize: number): string {
  return partySize === 1 ? "1 person" : `${partySize} people`;
}

export function PartySizeField({ value, error, onChange }: PartySizeFieldProps): ReactElement {
  const styles = useStyles();

  function changeValue(partySize: number): void {
    getAdapters().haptics.play("selection");
    AccessibilityInfo.announceForAccessibility(formatPeople(partySize));
    onChange(partySize);
  }

  return (
    <FormField label="Party size" hint="Including you" error={error}>
      <Row style={[styles.stepper, Boolean(error) && styles.invalid]}>
        <IconButton
          icon="remove"
          accessibilityLabel="Decrease party size"
          variant="tonal"
          isDisabled={value <= 1}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="heading" isCentered style={styles.value}>
          {formatPeople(value)}
        </Text>
        <IconButton
          icon="add"
          accessibilityLabel="Increase party size"
          variant="tonal"
          isDisabled={value >= MAX_PARTY_SIZE}
          onPress={() => changeValue(value + 1)}
        />
      </Row>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
