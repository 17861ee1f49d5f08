import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

/** An inline error, which screen readers announce. Renders nothing without a message. */
export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="note" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
