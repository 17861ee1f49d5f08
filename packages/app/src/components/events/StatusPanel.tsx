import { isTakingPlace, type EventState } from "@sassafras/shared/events/eventState";
import { isActive, type RegistrationRecord } from "@sassafras/shared/events/registrationRecord";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  formatParty,
  getEventPills,
  getRegistrationStatus,
  REGISTRATION_PILLS,
  type RegistrationStatus,
} from "../../domain/eventText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { radii, spacing, useTheme } from "../../theme";
import { Icon, Row, Text, type PillProps } from "../ui";

interface Status extends PillProps {
  message: string;
  party?: string;
}

const REGISTRATION_MESSAGES: Record<Exclude<RegistrationStatus, "failed">, string> = {
  confirmed: "Your seats are booked. If plans change, you can cancel until the start.",
  waitlisted: "If enough seats open up, they are yours and we’ll email you.",
  pending: "Your seats are not confirmed yet. This phone will keep trying to send your sign-up.",
  cancelling: "Your seats are not released yet. This phone will keep trying to send it.",
};

const EVENT_MESSAGES = {
  cancelled: "The organizer has called off this event.",
  unlisted: "The organizer has taken this event off the calendar.",
  ended: "This event is over.",
  started: "Sign-up closed when this event began.",
};

function getRegistrationMessage(record: RegistrationRecord): string {
  const status = getRegistrationStatus(record);
  if (status === "failed") return record.refusalMessage ?? "";
  if (record.refusalMessage) return `It could not be cancelled. ${record.refusalMessage}`;
  return REGISTRATION_MESSAGES[status];
}

function getStatus(eventState: EventState): Status | null {
  const { availability, registration } = eventState;
  if (registration && isTakingPlace(availability)) {
    return {
      ...REGISTRATION_PILLS[getRegistrationStatus(registration)],
      message: getRegistrationMessage(registration),
      party: isActive(registration) ? formatParty(registration) : undefined,
    };
  }
  if (availability === "open" || availability === "full") return null;
  const [pill] = getEventPills(eventState);
  return pill ? { ...pill, message: EVENT_MESSAGES[availability] } : null;
}

/** The user's registration, or the reason that sign-up is closed. Otherwise renders nothing. */
export function StatusPanel({ eventState }: { eventState: EventState }): ReactElement | null {
  const { colors } = useTheme();
  const status = getStatus(eventState);
  useAnnouncement(status && `${status.label}. ${status.message}`);
  if (!status) return null;

  const { label, message, party, tone = "neutral", icon = "information-circle" } = status;
  return (
    <View accessible style={[styles.panel, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={22} color={tone} />
      <View style={styles.text}>
        <Row shouldWrap gap="xxs" style={styles.heading}>
          <Text variant="heading" color={tone}>
            {label}
          </Text>
          {party && (
            <Text variant="label" color={tone}>
              {party}
            </Text>
          )}
        </Row>
        <Text variant="note" color={tone}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", gap: 10, padding: spacing.md, borderRadius: radii.card },
  text: { flex: 1, gap: spacing.xs },
  heading: { justifyContent: "space-between" },
});
