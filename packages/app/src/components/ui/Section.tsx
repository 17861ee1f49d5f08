import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Text } from "./Text";

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="sectionLabel" color="textMuted">
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingTop: spacing.sm } });
