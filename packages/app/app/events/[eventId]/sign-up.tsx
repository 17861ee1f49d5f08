import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EventGuard } from "../../../src/components/events/EventGuard";
import { SignUpScreen } from "../../../src/screens/SignUpScreen";

export default function SignUpRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventGuard eventId={eventId}>{(event) => <SignUpScreen event={event} />}</EventGuard>;
}
