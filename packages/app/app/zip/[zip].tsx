import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ZipSearchScreen } from "../../src/screens/ZipSearchScreen";

export default function ZipSearchRoute(): ReactElement {
  const { zip } = useLocalSearchParams<{ zip: string }>();
  return <ZipSearchScreen zipText={zip} />;
}
