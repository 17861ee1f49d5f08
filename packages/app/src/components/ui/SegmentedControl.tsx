import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, shadows, sizes, spacing } from "../../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? "text" : "textMuted"} isCentered>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: radii.button, backgroundColor: colors.surfaceMuted },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.photo,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
}));
