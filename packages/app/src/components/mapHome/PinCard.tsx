import type { Preserve } from "@sassafras/shared/api";
import { formatCount } from "@sassafras/shared/units/format";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useDistance } from "../../hooks/useDistance";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useOpenStatus } from "../../hooks/useOpenStatus";
import { spacing } from "../../theme";
import { OpenStatusPill } from "../preserves/OpenStatusPill";
import { Button, Card, PreservePhoto, Row, Text } from "../ui";

export function PinCard({ preserve }: { preserve: Preserve }): ReactElement {
  const distance = useDistance(preserve);
  const openStatus = useOpenStatus(preserve);
  const isTextLarge = useIsTextLarge();
  useAnnouncement(preserve.name);
  return (
    <Card variant="floating" style={styles.card}>
      {!isTextLarge && <PreservePhoto preserveId={preserve.id} style={styles.photo} />}
      <View style={styles.text}>
        <Text role="heading" variant="name">
          {preserve.name}
        </Text>
        <Row shouldWrap gap="xs" style={styles.facts}>
          <OpenStatusPill status={openStatus} />
          <Text variant="caption" color="textMuted">
            {[distance, formatCount(preserve.acres, "acre")].filter(Boolean).join(" · ")}
          </Text>
        </Row>
        <Button
          label="Details"
          isCompact
          onPress={() => router.navigate(`/preserves/${preserve.id}`)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md, margin: spacing.md, marginTop: 0 },
  photo: { width: "32%" },
  text: { flex: 1, gap: spacing.xs },
  facts: { columnGap: spacing.sm, marginBottom: spacing.xs },
});
