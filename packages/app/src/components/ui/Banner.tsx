import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import {
  fontFamilies,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
  type Tone,
} from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

export interface BannerProps {
  /** In bold, on the same line as message. */
  title?: string;
  message?: string;
  /** In small type under the message. */
  footnote?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Announces the banner to screen readers when it appears or its title changes. */
  isAlert?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  footnote,
  tone = "neutral",
  icon = DEFAULT_ICONS[tone],
  action,
  isAlert = false,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const textProps = { color: tone, maxFontSizeMultiplier: maxFontScale };
  useAnnouncement(isAlert ? (title ?? message) : undefined);
  return (
    <View
      role={isAlert ? "alert" : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.text}>
        <Text variant="note" {...textProps}>
          {title ? (
            <Text variant="note" {...textProps} style={styles.title}>
              {title}
            </Text>
          ) : null}
          {title && message ? " " : null}
          {message}
        </Text>
        {footnote ? (
          <Text variant="fine" {...textProps}>
            {footnote}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" {...textProps} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  text: { flex: 1, gap: spacing.xxs, paddingVertical: 10 },
  title: { fontFamily: fontFamilies.semibold },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: "40%",
    alignItems: "center",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
});
