import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState, Screen } from "../ui";

export function VisitNotFound(): ReactElement {
  return (
    <Screen title="Visit">
      <EmptyState
        icon="footsteps-outline"
        tone="neutral"
        title="Visit not found"
        message="Visits are kept only on the phone that logged them."
        action={{ label: "See your visits", onPress: () => router.dismissTo("/visits") }}
      />
    </Screen>
  );
}
