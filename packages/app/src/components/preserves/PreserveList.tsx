import type { PreserveBundle } from "@sassafras/shared/api";
import type { LatLng } from "@sassafras/shared/geo/distance";
import type { MatchReason } from "@sassafras/shared/preserves/search";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRefreshControl } from "../../hooks/useRefreshControl";
import { synchronizeFeed } from "../../services/feed/feedSynchronization";
import { useFeedStatus } from "../../stores/feedStore";
import { spacing } from "../../theme";
import { FeedFallback } from "../feed/FeedFallback";
import { SectionLabel } from "../ui";
import { PreserveRow } from "./PreserveRow";

interface PreserveListProps {
  items: readonly { bundle: PreserveBundle; reason?: MatchReason | null }[];
  /** Shown above the rows, when there are any. */
  label: string;
  origin?: LatLng;
  emptyState?: ReactElement;
}

/** A virtualized list of preserves, with the feed's loading and error states. */
export function PreserveList({
  items,
  label,
  origin,
  emptyState,
}: PreserveListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const feedStatus = useFeedStatus();
  const refreshControl = useRefreshControl(synchronizeFeed);
  const header = (
    <View style={styles.header}>
      <SectionLabel>{label}</SectionLabel>
    </View>
  );
  return (
    <FlatList
      data={items}
      keyExtractor={({ bundle }) => bundle.preserve.id}
      renderItem={({ item }) => (
        <PreserveRow preserve={item.bundle.preserve} reason={item.reason} origin={origin} />
      )}
      ListHeaderComponent={items.length > 0 ? header : null}
      ListEmptyComponent={feedStatus === "ready" ? emptyState : <FeedFallback />}
      // The default of 21 screens mounts about 70 rows while the user starts typing.
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { paddingVertical: spacing.xs },
});
