import type { Event, UserProfile } from "@sassafras/shared/api";
import { isSignUpOpen } from "@sassafras/shared/events/eventState";
import { isActive } from "@sassafras/shared/events/registrationRecord";
import { router } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";

import { SignInFlow } from "../components/account/SignInFlow";
import { SignUpForm } from "../components/events/SignUpForm";
import { useCurrentTime } from "../hooks/useCurrentTime";
import { useEventState } from "../hooks/useEvents";
import { useProfile } from "../stores/accountStore";

/** A guest signs in on this same route, so the form follows without any navigation. */
export function SignUpScreen({ event }: { event: Event }): ReactElement {
  const profile = useProfile();
  if (!profile) return <SignInFlow purpose={`Sign in to sign up for ${event.title}.`} />;
  return <SignedInSignUp event={event} profile={profile} />;
}

function SignedInSignUp({ event, profile }: { event: Event; profile: UserProfile }): ReactElement {
  const { availability, registration } = useEventState(event, useCurrentTime());
  // Decided once: an open form keeps its input, and shows the server's refusal.
  const [isAllowed] = useState(
    isSignUpOpen(availability) && !(registration && isActive(registration)),
  );

  useEffect(() => {
    if (!isAllowed)
      router.dismissTo({ pathname: "/events/[eventId]", params: { eventId: event.id } });
  }, [isAllowed, event.id]);

  return <SignUpForm event={event} profile={profile} />;
}
