import { isSignUpOpen, isTakingPlace, type EventState } from "@sassafras/shared/events/eventState";
import { isActive } from "@sassafras/shared/events/registrationRecord";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { cancelSignUp, dismissFailedSignUp } from "../../services/events/registrationCommands";
import { Button, Row, type ButtonProps } from "../ui";

/** The buttons for the foot of Event detail. Empty when there is nothing to do. */
export function getEventActions({ event, availability, registration }: EventState): ButtonProps[] {
  if (registration && isActive(registration)) {
    const label = registration.state === "waitlisted" ? "Leave the waitlist" : "Cancel sign-up";
    const onPress = (): void => void cancelSignUp(registration);
    return isTakingPlace(availability) ? [{ label, variant: "tonal", onPress }] : [];
  }

  const actions: ButtonProps[] = [];
  const hasFailed = registration?.state === "failed";
  if (hasFailed) {
    const onPress = (): void => dismissFailedSignUp(registration);
    actions.push({ label: "Dismiss", variant: "tonal", onPress });
  }
  if (isSignUpOpen(availability)) {
    const signUpLabel = availability === "full" ? "Join the waitlist" : "Sign up";
    actions.push({
      label: hasFailed ? "Try again" : signUpLabel,
      onPress: () =>
        router.navigate({ pathname: "/events/[eventId]/sign-up", params: { eventId: event.id } }),
    });
  }
  return actions;
}

export function EventActions({ actions }: { actions: ButtonProps[] }): ReactElement {
  return (
    <Row style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} {...action} style={styles.button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "stretch" }, button: { flex: 1 } });
