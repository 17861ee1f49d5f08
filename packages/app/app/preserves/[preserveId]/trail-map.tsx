import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { BundleGuard } from "../../../src/components/feed/BundleGuard";
import { TrailMapScreen } from "../../../src/screens/TrailMapScreen";

export default function TrailMapRoute(): ReactElement {
  const { preserveId, trailId } = useLocalSearchParams<{ preserveId: string; trailId?: string }>();
  return (
    <BundleGuard preserveId={preserveId}>
      {(bundle) => <TrailMapScreen key={preserveId} bundle={bundle} initialTrailId={trailId} />}
    </BundleGuard>
  );
}
