import { formatMiles } from "@sassafras/shared/units/format";
import { formatVisitDate } from "@sassafras/shared/visits/format";
import type { Visit } from "@sassafras/shared/visits/visit";
import { getWalkedMeters } from "@sassafras/shared/visits/visitLog";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../theme";
import { Blaze, Card, Icon, Row, Text, Touchable } from "../ui";
import { PhotoTile } from "./PhotoTile";

const MAX_TILE_COUNT = 3;
const MAX_BLAZE_COUNT = 3;
const TILE_HEIGHT = 112;

interface VisitCardProps {
  visit: Visit;
  today: string;
}

export const VisitCard = memo(function VisitCard({ visit, today }: VisitCardProps): ReactElement {
  const { preserveName, trails, photos, note } = visit;
  const walkedMeters = getWalkedMeters(visit);
  const date = formatVisitDate(visit.date, today);
  const subtitle = walkedMeters > 0 ? `${date} · ${formatMiles(walkedMeters)}` : date;
  const openVisit = (): void => router.navigate(`/visits/${visit.id}`);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[preserveName, subtitle, ...trails.map((trail) => trail.name)].join(", ")}
        onPress={openVisit}
        style={styles.header}
      >
        <View style={styles.title}>
          <Text variant="name" numberOfLines={2}>
            {preserveName}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
        {trails.slice(0, MAX_BLAZE_COUNT).map((trail) => (
          <Blaze key={trail.id} blaze={trail.blaze} colorHex={trail.colorHex} size={22} />
        ))}
        {trails.length > MAX_BLAZE_COUNT && (
          <Text variant="caption" color="textMuted">{`+${trails.length - MAX_BLAZE_COUNT}`}</Text>
        )}
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      {photos.length > 0 && (
        <Row style={styles.photos}>
          {photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
            <PhotoTile
              key={photo.localUri}
              visit={visit}
              photo={photo}
              height={TILE_HEIGHT}
              overflowCount={index === MAX_TILE_COUNT - 1 ? photos.length - MAX_TILE_COUNT : 0}
            />
          ))}
        </Row>
      )}
      {note !== "" && (
        <Touchable onPress={openVisit} style={styles.note}>
          <Text color="textSecondary" numberOfLines={3}>
            {note}
          </Text>
        </Touchable>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
  photos: { gap: 6 },
  // The padding reaches into the card's own, so a one-line note is still a full touch target.
  note: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
