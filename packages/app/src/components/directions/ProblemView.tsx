import type { Preserve } from "@sassafras/shared/api";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { DirectionsProblem } from "../../hooks/useDirections";
import { openSettings } from "../../services/links";
import { PoiSymbol } from "../trailMap/PoiSymbol";
import { Card, EmptyState, Row, Text, type ButtonProps } from "../ui";
import { PROBLEM_APPEARANCE } from "./problems";

interface ProblemViewProps {
  preserve: Preserve;
  problem: DirectionsProblem;
  onRetry: () => void;
}

/** Says why there is no route, above coordinates that can be typed into a car's navigation. */
export function ProblemView({ preserve, problem, onRetry }: ProblemViewProps): ReactElement {
  const { remedy, ...appearance } = PROBLEM_APPEARANCE[problem];
  const actions = {
    retry: { label: "Retry", icon: "refresh", variant: "outlined", onPress: onRetry },
    settings: { label: "Open Settings", variant: "outlined", onPress: openSettings },
  } satisfies Record<string, ButtonProps>;

  return (
    <>
      <EmptyState {...appearance} action={remedy && actions[remedy]} />
      <Card>
        <Row gap="md">
          <PoiSymbol kind="parking" />
          <View style={styles.text}>
            <Text variant="rowTitle">Parking for {preserve.name}</Text>
            <Text selectable variant="caption" color="textMuted">
              {preserve.parkingLat.toFixed(5)}, {preserve.parkingLng.toFixed(5)}
            </Text>
          </View>
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
