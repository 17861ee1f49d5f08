import type { ReactElement, ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import {
  createThemedStyles,
  MAX_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
  useTheme,
} from "../../theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Both the placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isFloating?: boolean;
  /** A control at the end of the field. */
  trailing?: ReactNode;
}

export function SearchField({
  label,
  isFloating = false,
  trailing,
  ...props
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, isFloating && styles.floating]}>
      <Icon name="search" size={19} color="textMuted" />
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          accessibilityLabel="Clear"
          onPress={() => props.onChangeText("")}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: 10,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
