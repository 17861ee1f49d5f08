import type { Preserve } from "@sassafras/shared/api";
import { useMemo, type ReactElement } from "react";

import { getAdapters } from "../adapters/registry";
import { ProblemView } from "../components/directions/ProblemView";
import { RouteSkeleton } from "../components/directions/RouteSkeleton";
import { RouteView } from "../components/directions/RouteView";
import { Button, Screen } from "../components/ui";
import { useDirections } from "../hooks/useDirections";
import { showToast } from "../services/prompts";

export function DirectionsScreen({ preserve }: { preserve: Preserve }): ReactElement {
  const { parkingLat, parkingLng } = preserve;
  const parking = useMemo(() => ({ lat: parkingLat, lng: parkingLng }), [parkingLat, parkingLng]);
  const directions = useDirections(parking);
  const { route, problem } = directions;

  function openDeviceMaps(): void {
    getAdapters()
      .linking.openMapsApp({ ...parking, label: preserve.name })
      .catch(() => showToast("No maps app could be opened on this phone."));
  }

  return (
    <Screen
      title="Directions"
      isScrollable={!route && problem !== null}
      footer={<Button label="Open in device maps" icon="open-outline" onPress={openDeviceMaps} />}
    >
      {route && (
        <RouteView preserve={preserve} parking={parking} route={route} directions={directions} />
      )}
      {!route && problem && (
        <ProblemView preserve={preserve} problem={problem} onRetry={directions.requestRoute} />
      )}
      {!route && !problem && <RouteSkeleton />}
    </Screen>
  );
}
