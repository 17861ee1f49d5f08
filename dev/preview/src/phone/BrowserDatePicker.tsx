import type { DatePickerProps } from "@sassafras/app/src/adapters/types";
import { useTheme } from "@sassafras/app/src/theme";
import { type ReactElement, useState } from "react";

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { accessibilityLabel, value, maximumDate, onChange } = props;
  const { colors } = useTheme();
  // The input holds partial and future dates while the user types. A phone's picker reports neither.
  const [draft, setDraft] = useState<string | null>(null);

  return (
    <input
      type="date"
      className="date-picker"
      style={{ color: colors.text, background: colors.surface, borderColor: colors.borderStrong }}
      aria-label={accessibilityLabel}
      value={draft ?? value}
      max={maximumDate}
      required
      onBlur={() => setDraft(null)}
      onChange={({ target }) => {
        setDraft(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
}
