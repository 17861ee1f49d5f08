import type { DeviceStore } from "@sassafras/stand-ins/deviceState";

/** Makes requests, images and WebSockets to the server fail while connectionType is "none". */
export async function enforceOfflineMode(device: DeviceStore, apiBaseUrl: string): Promise<void> {
  const { origin, host } = new URL(apiBaseUrl);
  const isOffline = (): boolean => device.getState().connectionType === "none";
  const serverSockets = new Set<WebSocket>();

  // A service worker does not see WebSockets.
  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (new URL(url).host !== host) return;
      serverSockets.add(this);
      this.addEventListener("close", () => serverSockets.delete(this));
      if (isOffline()) this.close();
    }
  };

  // Service workers and caches exist only on localhost and HTTPS.
  if (!window.isSecureContext) return;

  async function applyConnectionType(): Promise<void> {
    if (isOffline()) {
      serverSockets.forEach((socket) => socket.close());
      await caches.open(`blocked:${origin}`);
    } else {
      await caches.delete(`blocked:${origin}`);
    }
  }

  device.subscribe((state, previousState) => {
    if (state.connectionType !== previousState.connectionType) void applyConnectionType();
  });
  await Promise.all([
    applyConnectionType(),
    navigator.serviceWorker.register("/offline-worker.js"),
  ]);
}
