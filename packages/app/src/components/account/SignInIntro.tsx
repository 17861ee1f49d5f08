import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Text } from "../ui";

export function SignInIntro({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.sm, paddingVertical: spacing.sm } });
