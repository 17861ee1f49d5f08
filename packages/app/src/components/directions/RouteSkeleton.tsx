import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Row, Skeleton } from "../ui";
import { useLayoutStyles } from "./layout";

const STEP_WIDTHS = ["80%", "60%", "70%", "50%"] as const;

export function RouteSkeleton(): ReactElement {
  const layout = useLayoutStyles();
  return (
    <View accessible role="progressbar" aria-label="Finding a route" style={layout.container}>
      <View style={layout.map} />
      <View style={[layout.panel, styles.panel]}>
        <Skeleton width="55%" height={22} />
        <Skeleton height={56} radius="card" />
        {STEP_WIDTHS.map((width) => (
          <Row key={width} gap="md">
            <Skeleton width={40} height={40} radius="photo" />
            <Skeleton width={width} height={16} />
          </Row>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.lg, padding: spacing.lg } });
