import type { ReactElement } from "react";

import { useIsOnline } from "../../stores/networkStore";
import { Pill } from "./Pill";

export function OfflinePill(): ReactElement | null {
  return useIsOnline() ? null : <Pill label="Offline" icon="cloud-offline-outline" />;
}
