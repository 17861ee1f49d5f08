import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { Icon, Text, Touchable } from "../../components/ui";
import { radii, sizes, spacing, useTheme } from "../../theme";
import type { DatePickerProps } from "../types";

/** Both pickers work in the phone's time zone, so calendar dates convert through local time. */
export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  const { accessibilityLabel, value, maximumDate, onChange } = props;
  const { colors } = useTheme();
  const pickerProps = {
    mode: "date" as const,
    value: parseISO(`${value}T12:00`),
    maximumDate: parseISO(`${maximumDate}T23:59`),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, "yyyy-MM-dd")),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
        style={styles.compactPicker}
      />
    );
  }

  const dateText = format(pickerProps.value, "EEEE, MMMM d, yyyy");
  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${dateText}`}
      style={[styles.field, { borderColor: colors.border, backgroundColor: colors.surface }]}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Text style={styles.dateText}>{dateText}</Text>
      <Icon name="calendar-outline" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compactPicker: { alignSelf: "flex-start", minHeight: sizes.touchTarget },
  field: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  dateText: { flex: 1 },
});
