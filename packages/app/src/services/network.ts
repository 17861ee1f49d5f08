import { getAdapters } from "../adapters/registry";
import type { ConnectionType, Unsubscribe } from "../adapters/types";
import { useNetworkStore } from "../stores/networkStore";

function setConnectionType(connectionType: ConnectionType): void {
  useNetworkStore.setState({ connectionType });
}

/** Keeps the network store current. Never rejects. */
export async function startNetworkMonitor(): Promise<Unsubscribe> {
  const { network } = getAdapters();
  let hasChanged = false;
  const unsubscribe = network.subscribe((connectionType) => {
    hasChanged = true;
    setConnectionType(connectionType);
  });
  // An unknown connection counts as cellular: requests are attempted, and downloads ask first.
  const initialType = await network.getConnectionType().catch(() => "cellular" as const);
  if (!hasChanged) setConnectionType(initialType);
  return unsubscribe;
}
