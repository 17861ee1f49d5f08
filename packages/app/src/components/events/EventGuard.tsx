import type { Event } from "@sassafras/shared/api";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { selectEvent, useEventStore } from "../../stores/eventStore";
import { EmptyState, Screen } from "../ui";
import { EventsFallback } from "./EventsFallback";

interface EventGuardProps {
  eventId: string;
  children: (event: Event) => ReactElement;
}

/** Renders an event's screen once the event is there, or a loading, error or not-found screen. */
export function EventGuard({ eventId, children }: EventGuardProps): ReactElement {
  const event = useEventStore((state) => selectEvent(state, eventId));
  const hasList = useEventStore((state) => state.list !== null);
  if (event) return children(event);

  return (
    <Screen title="Event">
      {hasList ? (
        <EmptyState
          icon="calendar-outline"
          title="This event is not listed."
          message="It may have ended, or the link may be out of date."
          action={{ label: "See all events", onPress: () => router.dismissTo("/events") }}
        />
      ) : (
        <EventsFallback />
      )}
    </Screen>
  );
}
