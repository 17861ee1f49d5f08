import type { LiveMessage } from "@sassafras/shared/api";

/** Replaces the global WebSocket. It uses no network, and stays connecting until a test opens it. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  isClosed = false;
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  open() {
    this.onopen?.();
  }

  receive(message: LiveMessage | string) {
    this.onmessage?.({ data: typeof message === "string" ? message : JSON.stringify(message) });
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }
}

beforeEach(() => {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
