import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { radii, spacing, useTheme, type Tone } from "../../theme";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** An empty or error state: an icon, one sentence and one action. */
export function EmptyState({
  icon,
  title,
  message,
  tone = "success",
  action,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Icon name={icon} size={44} color={tone} />
      </View>
      <Text role="heading" variant="name" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  circle: {
    width: 100,
    height: 100,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    alignItems: "center",
    justifyContent: "center",
  },
  // Narrower than the message, so that a title of two lines does not end on one word.
  title: { maxWidth: 244 },
  text: { maxWidth: 300 },
  action: { minWidth: 208, maxWidth: "100%", marginTop: spacing.md },
});
