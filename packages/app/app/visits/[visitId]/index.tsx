import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { VisitDetailScreen } from "../../../src/screens/VisitDetailScreen";

export default function VisitDetailRoute(): ReactElement {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  return <VisitDetailScreen visitId={visitId} />;
}
