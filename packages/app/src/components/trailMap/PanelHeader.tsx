import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { IconButton, Row, Text } from "../ui";

interface PanelHeaderProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  onClose: () => void;
}

/** The first row of the panel of a selected trail or place. */
export function PanelHeader(props: PanelHeaderProps): ReactElement {
  return (
    <Row gap="md">
      {props.leading}
      <View style={styles.text}>
        <Text role="heading" variant="name">
          {props.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {props.subtitle}
        </Text>
      </View>
      {props.trailing}
      <IconButton
        icon="close"
        accessibilityLabel="Back to legend"
        color="textMuted"
        onPress={props.onClose}
        style={styles.close}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  close: { marginLeft: -spacing.md, marginRight: -spacing.md },
});
