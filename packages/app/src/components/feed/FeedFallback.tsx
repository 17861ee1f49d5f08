import { useState, type ReactElement } from "react";

import { synchronizeFeed } from "../../services/feed/feedSynchronization";
import { useFeedStore } from "../../stores/feedStore";
import { EmptyState, SkeletonList } from "../ui";

/** Stands in for a list of preserves while the feed has no content. */
export function FeedFallback(): ReactElement {
  const hasFailed = useFeedStore((state) => state.hasSynchronizationFailed);
  const [isRetrying, setIsRetrying] = useState(false);
  if (!hasFailed) return <SkeletonList />;

  function retrySynchronization(): void {
    setIsRetrying(true);
    void synchronizeFeed().finally(() => setIsRetrying(false));
  }

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title="Preserves could not load — Retry"
      message="Connect once, and the guide works without a signal from then on."
      action={{
        label: "Retry",
        icon: "refresh",
        isLoading: isRetrying,
        onPress: retrySynchronization,
      }}
    />
  );
}
