import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useRegionTiles } from "../../hooks/useTiles";
import { useFeedStatus } from "../../stores/feedStore";
import { useIsOnline } from "../../stores/networkStore";
import { spacing } from "../../theme";
import { FeedFallback } from "../feed/FeedFallback";
import { Banner, Card } from "../ui";

/** Says why the map has no pins or no base map. */
export function FeedNotice(): ReactElement | null {
  const status = useFeedStatus();
  const isOnline = useIsOnline();
  const tiles = useRegionTiles();

  if (status === "failed") {
    return (
      <Card variant="floating" style={[styles.notice, styles.card]}>
        <FeedFallback />
      </Card>
    );
  }
  if (status === "loading") {
    return <Banner icon="leaf-outline" title="Loading preserves…" style={styles.notice} />;
  }
  if (isOnline || tiles) return null;
  return (
    <Banner
      icon="map-outline"
      title="No base map offline."
      message="It comes with your first offline pack. Preserves and trails still work."
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.md, marginTop: 0 },
  card: { padding: 0 },
});
