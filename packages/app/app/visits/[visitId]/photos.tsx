import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PhotoViewerScreen } from "../../../src/screens/PhotoViewerScreen";

export default function PhotoViewerRoute(): ReactElement {
  const { visitId, index } = useLocalSearchParams<{ visitId: string; index?: string }>();
  return <PhotoViewerScreen visitId={visitId} initialIndex={Number(index)} />;
}
