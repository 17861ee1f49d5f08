import type { RouteStep } from "@sassafras/shared/api";
import { formatShortDistance } from "@sassafras/shared/units/format";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, spacing, useTheme } from "../../theme";
import { Text, Touchable } from "../ui";
import { ManeuverIcon } from "./ManeuverIcon";

interface StepListProps {
  steps: RouteStep[];
  selectedStep: RouteStep | null;
  onSelect: (step: RouteStep) => void;
}

/** Memoized, because the screen renders again with every position fix. */
export const StepList = memo(function StepList({
  steps,
  selectedStep,
  onSelect,
}: StepListProps): ReactElement {
  return (
    <View role="list" aria-label="Turn list">
      {steps.map((step, index) => (
        <View key={index} role="listitem">
          <StepRow step={step} isSelected={step === selectedStep} onPress={() => onSelect(step)} />
        </View>
      ))}
    </View>
  );
});

interface StepRowProps {
  step: RouteStep;
  isSelected: boolean;
  onPress: () => void;
}

function StepRow({ step, isSelected, onPress }: StepRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const distance = step.maneuver === "arrive" ? null : formatShortDistance(step.distanceMeters);
  return (
    <Touchable
      aria-label={distance ? `${step.text}, then drive ${distance}` : step.text}
      accessibilityHint="Shows this step on the map"
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.icon, isSelected && styles.selectedIcon]}>
        <ManeuverIcon
          maneuver={step.maneuver}
          size={22}
          tint={isSelected ? colors.onPrimary : colors.text}
        />
      </View>
      <View style={styles.text}>
        <Text variant="rowTitle">{step.text}</Text>
        {distance && (
          <Text variant="caption" color={isSelected ? "textSecondary" : "textMuted"}>
            {distance}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selectedRow: { backgroundColor: colors.successTint },
  icon: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.photo,
    backgroundColor: colors.surfaceMuted,
  },
  selectedIcon: { backgroundColor: colors.primary },
  text: { flex: 1, gap: spacing.xxs },
}));
