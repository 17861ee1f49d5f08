import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { type NewVisitParameters, NewVisitScreen } from "../../src/screens/NewVisitScreen";

export default function NewVisitRoute(): ReactElement {
  const { preserveId, walkId, draftId } = useLocalSearchParams<NewVisitParameters>();
  return <NewVisitScreen preserveId={preserveId} walkId={walkId} draftId={draftId} />;
}
