import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { BundleGuard } from "../../../../src/components/feed/BundleGuard";
import { SpeciesScreen } from "../../../../src/screens/SpeciesScreen";

export default function SpeciesRoute(): ReactElement {
  const { preserveId, speciesId } = useLocalSearchParams<{
    preserveId: string;
    speciesId: string;
  }>();
  return (
    <BundleGuard preserveId={preserveId}>
      {(bundle) => <SpeciesScreen bundle={bundle} speciesId={speciesId} />}
    </BundleGuard>
  );
}
