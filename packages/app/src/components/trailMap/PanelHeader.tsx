import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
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
  const isTextLarge = useIsTextLarge();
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
        {isTextLarge && <Row>{props.trailing}</Row>}
      </View>
      {!isTextLarge && props.trailing}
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
