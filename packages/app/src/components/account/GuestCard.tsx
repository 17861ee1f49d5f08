import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useBundles } from "../../stores/feedStore";
import { spacing } from "../../theme";
import { Button, Card, PreservePhoto, Text } from "../ui";

export function GuestCard(): ReactElement {
  const preserveId = useBundles()[0]?.preserve.id ?? "";
  return (
    <Card style={styles.card}>
      <PreservePhoto preserveId={preserveId} size="full" style={styles.photo} />
      <View style={styles.content}>
        <Text role="heading" variant="name">
          Join us outside
        </Text>
        <Text color="textSecondary">
          Sign in to save your seat at walks, talks and work days. Everything else works without an
          account.
        </Text>
        <Button label="Sign in" onPress={() => router.navigate("/sign-in")} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  photo: { aspectRatio: 2.4 },
  content: { gap: spacing.xs, padding: spacing.lg },
  button: { marginTop: spacing.md },
});
