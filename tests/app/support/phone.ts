import { startServices } from "@sassafras/app/src/services/startup";
import { createStandIns } from "@sassafras/stand-ins/createStandIns";
import type { DeviceSettings } from "@sassafras/stand-ins/deviceState";

import { resetStores } from "./stores";
import { startTestServer, type Release } from "./testServer";

export type Phone = Awaited<ReturnType<typeof createPhone>>;

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
  jest.useRealTimers();
});

/** A simulated phone and its server. The app is not running until launch is called. */
export async function createPhone(release: Release, settings: Partial<DeviceSettings> = {}) {
  const server = await startTestServer();
  server.publish(release);
  const { adapters, controls } = createStandIns(settings);
  let stopServices = () => {};
  cleanups.push(() => stopServices(), server.close);

  return {
    server,
    adapters,
    controls,
    /** Starts the app's services. A second call is a restart: only storage and files survive. */
    async launch() {
      stopServices();
      resetStores();
      stopServices = await startServices(adapters, server.url);
    },
  };
}

/** Sets the date and lets it run on. Timers stay real, since tests wait for real sockets. */
export function setSystemTime(isoTime: string) {
  jest.useFakeTimers({
    now: new Date(isoTime),
    advanceTimers: true,
    doNotFake: [
      "cancelAnimationFrame",
      "clearImmediate",
      "clearInterval",
      "clearTimeout",
      "hrtime",
      "nextTick",
      "performance",
      "queueMicrotask",
      "requestAnimationFrame",
      "setImmediate",
      "setInterval",
      "setTimeout",
    ],
  });
}
