import type { Preserve, RouteStep } from "@sassafras/shared/api";
import type { DrivingRoute } from "@sassafras/shared/directions/route";
import type { LatLng } from "@sassafras/shared/geo/distance";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { Directions } from "../../hooks/useDirections";
import { spacing } from "../../theme";
import { Banner } from "../ui";
import { useLayoutStyles } from "./layout";
import { PROBLEM_APPEARANCE } from "./problems";
import { RouteMap } from "./RouteMap";
import { RouteSummary } from "./RouteSummary";
import { StepList } from "./StepList";

interface RouteViewProps {
  preserve: Preserve;
  parking: LatLng;
  route: DrivingRoute;
  directions: Directions;
}

/** The map stays in view while the list scrolls, so that a tapped step can be seen on it. */
export function RouteView({ preserve, parking, route, directions }: RouteViewProps): ReactElement {
  const layout = useLayoutStyles();
  const [pressedStep, setPressedStep] = useState<RouteStep | null>(null);
  // A step of an earlier route is no longer selected.
  const selectedStep = route.steps.find((step) => step === pressedStep) ?? null;

  return (
    <View style={layout.container}>
      <View style={layout.map}>
        <RouteMap
          line={route.line}
          parking={parking}
          selectedStep={selectedStep}
          onShowWholeRoute={() => setPressedStep(null)}
        />
      </View>
      <View style={layout.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <RouteSummary preserve={preserve} route={route} />
            <OriginBanner directions={directions} />
          </View>
          <StepList steps={route.steps} selectedStep={selectedStep} onSelect={setPressedStep} />
        </ScrollView>
      </View>
    </View>
  );
}

/** Says when the route may not start where the user is, and offers a new one. */
function OriginBanner({ directions }: { directions: Directions }): ReactElement | null {
  const { problem, isLoading, hasMoved, isLocationApproximate, requestRoute } = directions;
  if (isLoading) return <Banner icon="refresh" message="Updating the route…" isAlert />;
  if (problem) {
    const { title, remedy } = PROBLEM_APPEARANCE[problem];
    return (
      <Banner
        tone="warning"
        title={`${title}.`}
        message="This is your earlier route."
        action={remedy === "retry" ? { label: "Retry", onPress: requestRoute } : undefined}
        isAlert
      />
    );
  }
  if (hasMoved) {
    return (
      <Banner
        icon="navigate"
        message="You've moved since this route was found."
        action={{ label: "Update", onPress: requestRoute }}
      />
    );
  }
  if (!isLocationApproximate) return null;
  return <Banner message="Your location is approximate, so the first steps may be off." />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  summary: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
});
