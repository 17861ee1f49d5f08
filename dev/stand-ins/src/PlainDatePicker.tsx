import type { DatePickerProps } from "@sassafras/app/src/adapters/types";
import type { ReactElement } from "react";
import { TextInput } from "react-native";

/** A date picker for Jest: `fireEvent.changeText(field, "2027-03-01")` selects a date. */
export function PlainDatePicker(props: DatePickerProps): ReactElement {
  const { accessibilityLabel, value, maximumDate, onChange } = props;
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value}
      onChangeText={(date) => {
        if (date <= maximumDate) onChange(date);
      }}
    />
  );
}
