import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EventsScreen, type EventsParameters } from "../../src/screens/EventsScreen";

export default function EventsRoute(): ReactElement {
  const { preserveId, view } = useLocalSearchParams<EventsParameters>();
  return <EventsScreen preserveId={preserveId} view={view} />;
}
