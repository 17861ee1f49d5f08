import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditVisitScreen } from "../../../src/screens/EditVisitScreen";

export default function EditVisitRoute(): ReactElement {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  return <EditVisitScreen visitId={visitId} />;
}
