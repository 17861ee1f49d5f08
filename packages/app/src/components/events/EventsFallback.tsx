import { useTransition, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { refreshEvents } from "../../services/events/eventFeed";
import { useEventStore } from "../../stores/eventStore";
import { spacing } from "../../theme";
import { EmptyState, SkeletonList } from "../ui";

/** Stands in for events until the list has loaded once. */
export function EventsFallback(): ReactElement {
  const hasRefreshFailed = useEventStore((state) => state.hasRefreshFailed);
  const [isRetrying, startRetry] = useTransition();
  if (!hasRefreshFailed) {
    return (
      <View style={styles.skeleton}>
        <SkeletonList />
      </View>
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title="Events could not load"
      message="Connect once, and you can read them without a signal."
      action={{
        label: "Retry",
        icon: "refresh",
        isLoading: isRetrying,
        onPress: () => startRetry(refreshEvents),
      }}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { paddingTop: spacing.sm } });
