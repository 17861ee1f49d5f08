import type { Walk } from "@sassafras/shared/trails/walk";
import { formatDuration, formatMiles } from "@sassafras/shared/units/format";
import type { ReactElement } from "react";

import { Icon, Pill, Row, Text } from "../ui";

export function WalkSummaryRow({ walk }: { walk: Walk }): ReactElement {
  return (
    <Row shouldWrap>
      <Icon name="footsteps-outline" size={16} color="textMuted" />
      <Text variant="note" color="textSecondary">
        {formatMiles(walk.distanceMeters)} · {formatDuration(walk.durationSeconds)}
      </Text>
      {walk.isPartial && <Pill label="Partial track" tone="warning" />}
    </Row>
  );
}
