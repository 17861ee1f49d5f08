import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState, Screen } from "../components/ui";

export function NotFoundScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="trail-sign-outline"
        title={title}
        message="It may have been removed, or the link may be out of date."
        action={{ label: "Browse preserves", onPress: () => router.replace("/browse") }}
      />
    </Screen>
  );
}
