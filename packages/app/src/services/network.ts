import { getAdapters } from "../adapters/registry";
import type { ConnectionType, Unsubscribe } from "../adapters/types";
import { useNetworkStore } from "../stores/networkStore";

function setConnectionType(connectionType: ConnectionType): void {
  useNetworkStore.setState({ connectionType });
}

/** Keeps the network store current. */
export async function startNetworkMonitor(): Promise<Unsubscribe> {
  const { network } = getAdapters();
  setConnectionType(await network.getConnectionType());
  return network.subscribe(setConnectionType);
}
