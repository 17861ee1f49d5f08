import type { Preserve } from "@sassafras/shared/api";
import { describeArrival, getArrivalTime } from "@sassafras/shared/directions/arrival";
import type { DrivingRoute } from "@sassafras/shared/directions/route";
import { formatTime } from "@sassafras/shared/time/format";
import { formatDuration, formatMiles } from "@sassafras/shared/units/format";
import { memo, type ReactElement } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useNotices } from "../../stores/feedStore";
import { Banner, StatRow, Text } from "../ui";

interface RouteSummaryProps {
  preserve: Preserve;
  route: DrivingRoute;
}

export const RouteSummary = memo(function RouteSummary({
  preserve,
  route,
}: RouteSummaryProps): ReactElement {
  const arrival = getArrivalTime(useCurrentTime(), route.seconds);
  const arrivalNote = describeArrival(preserve, useNotices(), arrival);
  const duration = formatDuration(route.seconds);
  const distance = formatMiles(route.distanceMeters);
  useAnnouncement(`Route found: ${duration}, ${distance}`);

  return (
    <>
      <Text role="heading" variant="name">
        {preserve.name}
      </Text>
      <StatRow
        stats={[
          { value: duration, label: "drive" },
          { value: distance, label: "distance" },
          { value: formatTime(arrival), label: "arrival" },
        ]}
      />
      {arrivalNote && <Banner {...arrivalNote} tone="warning" icon="time" />}
    </>
  );
});
