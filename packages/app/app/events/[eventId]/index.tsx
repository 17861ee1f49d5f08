import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EventGuard } from "../../../src/components/events/EventGuard";
import { EventScreen } from "../../../src/screens/EventScreen";

export default function EventRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventGuard eventId={eventId}>{(event) => <EventScreen event={event} />}</EventGuard>;
}
