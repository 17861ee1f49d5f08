import type { ReactElement } from "react";

import { synchronizeFeed } from "../../services/feed/feedSynchronization";
import { useFeedStatus } from "../../stores/feedStore";
import { FEED_FAILURE_MESSAGE } from "../feed/FeedFallback";
import { Banner, Touchable } from "../ui";

/** Says why the map has no pins yet. */
export function FeedNotice(): ReactElement | null {
  const status = useFeedStatus();
  if (status === "ready") return null;
  if (status === "loading") return <Banner icon="leaf-outline" title="Loading preserves…" />;
  return (
    <Touchable aria-label={FEED_FAILURE_MESSAGE} onPress={() => void synchronizeFeed()}>
      <Banner
        tone="warning"
        icon="refresh"
        title={FEED_FAILURE_MESSAGE}
        footnote="Connect once, and the guide works without a signal from then on."
        isAlert
      />
    </Touchable>
  );
}
