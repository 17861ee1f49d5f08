import type { ReactElement } from "react";

import { formatMoment } from "../../domain/noticeText";
import { useEventStore } from "../../stores/eventStore";
import { useIsOnline } from "../../stores/networkStore";
import { Text } from "../ui";

/** The age of the seat counts. Renders nothing while the server answers. */
export function StaleSeatsNote({ now }: { now: Date }): ReactElement | null {
  const checkedAt = useEventStore((state) => state.checkedAt);
  const hasRefreshFailed = useEventStore((state) => state.hasRefreshFailed);
  const isOnline = useIsOnline();
  if (!checkedAt || (isOnline && !hasRefreshFailed)) return null;
  return (
    <Text variant="caption" color="textMuted">
      Seats as of {formatMoment(new Date(checkedAt), now)}
    </Text>
  );
}
