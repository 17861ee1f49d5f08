import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldError } from "./FieldError";
import { Row } from "./Row";
import { Text } from "./Text";

interface FormFieldProps {
  label: string;
  /** Shown opposite the label, such as "Optional" or a character count. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label, hint and error around a form's control. */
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
