import { ListItem } from "@rneui/themed";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles, sizes, spacing, type Colors } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { addPressedState } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: keyof Colors;
  icon?: IconName;
  /** Replaces icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** When given, the row is a checkbox. */
  isChecked?: boolean;
  hasDivider?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor = "text",
  icon,
  leading = icon && <Icon name={icon} color={titleColor === "text" ? "textMuted" : titleColor} />,
  onPress,
  isChecked,
  trailing = onPress && <TrailingIcon isChecked={isChecked} />,
  children,
  hasDivider = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const controlProps = onPress && {
    style: addPressedState(),
    role: isChecked === undefined ? ("button" as const) : ("checkbox" as const),
    "aria-checked": isChecked,
    "aria-label": accessibilityLabel,
    onPress: () => onPress(),
  };
  return (
    <ListItem {...controlProps} pad={0} containerStyle={[styles.row, hasDivider && styles.divider]}>
      <View style={styles.content}>
        {leading}
        <View style={styles.text}>
          <Text variant="rowTitle" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
    </ListItem>
  );
}

function TrailingIcon({ isChecked }: { isChecked?: boolean }): ReactElement {
  if (isChecked === undefined) return <Icon name="chevron-forward" size={18} color="textMuted" />;
  return isChecked ? (
    <Icon name="checkmark-circle" size={24} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="borderStrong" />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.button,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    backgroundColor: "transparent",
  },
  divider: { borderBottomWidth: 1, borderColor: colors.border },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
}));
