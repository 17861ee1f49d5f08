import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
// React Native's own ScrollView loses its gestures to the bottom sheet on Android.
import { ScrollView } from "react-native-gesture-handler";

import { spacing } from "../../theme";
import { Chip, SectionLabel } from "../ui";

interface ChoiceRowProps<Option> {
  label: string;
  options: readonly Option[];
  selectedId: string;
  onChoose: (option: Option) => void;
}

/** One scrolling row of chips, of which one is selected. */
export function ChoiceRow<Option extends { id: string; name: string }>({
  label,
  options,
  selectedId,
  onChoose,
}: ChoiceRowProps<Option>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <SectionLabel>{label}</SectionLabel>
      {options.map((option) => (
        <Chip
          key={option.id}
          label={option.name}
          isSelected={option.id === selectedId}
          onPress={() => onChoose(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.lg },
});
