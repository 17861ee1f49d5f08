import { useState, type ReactElement, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import {
  createThemedStyles,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from "../../theme";
import { FormField } from "./FormField";

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...typography.input,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
