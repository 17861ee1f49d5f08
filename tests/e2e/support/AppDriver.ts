import type { Page, Route, WebSocketRoute } from "@playwright/test";

import type { DeviceDriver } from "./DeviceDriver";

type NetworkMode = "online" | "offline" | "hanging";

/** Launches the app, and controls the network between it and the server. */
export class AppDriver {
  private networkMode: NetworkMode = "online";
  private hangingRoutes: Route[] = [];
  private sockets: WebSocketRoute[] = [];

  constructor(
    private readonly page: Page,
    private readonly device: DeviceDriver,
    private readonly apiUrl: string,
  ) {}

  async install(): Promise<void> {
    await this.page.addInitScript((url) => void (window.previewApiBaseUrl = url), this.apiUrl);
    await this.page.routeWebSocket(this.isServerUrl, async (socket) => {
      if (this.networkMode === "offline") return socket.close();
      this.sockets.push(socket);
      if (this.networkMode === "online") socket.connectToServer();
    });
  }

  /** Launches the app at path, as a deep link does. Stored data is kept. */
  async open(path = "/"): Promise<void> {
    await this.device.installSettings();
    await this.page.goto(path);
    await this.waitForLaunch();
  }

  /** Kills the app and launches it again, at path or on the current screen. */
  async restart(path = this.page.url()): Promise<void> {
    await this.open(path);
  }

  /** Airplane mode: the phone reports no connection, and every request to the server is aborted. */
  async goOffline(): Promise<void> {
    await this.setNetworkMode("offline");
    await this.device.setState({ connectionType: "none" });
  }

  /** One bar of signal: the phone reports a connection, and no request gets a reply. */
  async hangRequests(): Promise<void> {
    await this.setNetworkMode("hanging");
  }

  async goOnline(connectionType: "wifi" | "cellular" = "wifi"): Promise<void> {
    await this.setNetworkMode("online");
    await this.device.setState({ connectionType });
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate((value) => window.previewBridge!.setForeground(value), isForeground);
  }

  private async waitForLaunch(): Promise<void> {
    // The preview renders nothing until previewBridge exists.
    await this.page.locator("#root > *").first().waitFor({ state: "attached" });
  }

  private readonly isServerUrl = (url: URL): boolean => url.host === new URL(this.apiUrl).host;

  private readonly blockRequest = async (route: Route): Promise<void> => {
    if (this.networkMode === "hanging") this.hangingRoutes.push(route);
    else await route.abort("internetdisconnected");
  };

  private async setNetworkMode(networkMode: NetworkMode): Promise<void> {
    const wasOnline = this.networkMode === "online";
    if (networkMode === this.networkMode) return;
    this.networkMode = networkMode;
    // Settled, not all: the requests and sockets of a page that was restarted are already gone.
    await Promise.allSettled([
      ...this.hangingRoutes.splice(0).map((route) => route.abort("timedout")),
      ...this.sockets.splice(0).map((socket) => socket.close()),
    ]);
    // Routing disables the HTTP cache, so no route is installed while online.
    if (wasOnline) await this.page.route(this.isServerUrl, this.blockRequest);
    if (networkMode === "online") await this.page.unroute(this.isServerUrl, this.blockRequest);
  }
}
