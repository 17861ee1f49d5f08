import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldError, Row, Text } from "../ui";

interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label, hint and error around a control that is not a text input. */
export function FormField({ label, hint, error, children }: FormFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Row shouldWrap style={styles.labels}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </Row>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { justifyContent: "space-between" },
});
