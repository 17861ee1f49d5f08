import { test as base, expect } from "@playwright/test";
import { startIsolatedBackend } from "@sassafras/backend/isolatedBackend";
import type { DeviceSettings } from "@sassafras/stand-ins/deviceState";

import { AppDriver } from "./AppDriver";
import { captureScreen } from "./capture";
import { DeviceDriver } from "./DeviceDriver";
import { MapDriver } from "./MapDriver";
import { servePreview } from "./previewExport";

export type Backend = Awaited<ReturnType<typeof startIsolatedBackend>>;

interface TestFixtures {
  /** The phone's settings at the first launch. Set them with test.use. */
  deviceSettings: Partial<DeviceSettings>;
  app: AppDriver;
  device: DeviceDriver;
  map: MapDriver;
  capture: (name: string) => Promise<void>;
  /** Uncaught errors in the page. The test fails unless it ends with none. */
  pageErrors: Error[];
}

interface WorkerFixtures {
  previewUrl: string;
  /** A real server with its own database and content, shared by the tests of one worker. */
  backend: Backend;
}

// The callback is named `provide`, because ESLint takes a function named `use` for a React hook.
export const test = base.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, provide) => {
      const server = await servePreview();
      await provide(server.url);
      server.stop();
    },
    { scope: "worker" },
  ],
  backend: [
    async ({ previewUrl }, provide) => {
      const backend = await startIsolatedBackend({ allowedOrigins: [previewUrl] });
      await provide(backend);
      await backend.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  deviceSettings: [{}, { option: true }],
  device: ({ page, deviceSettings }, provide) => provide(new DeviceDriver(page, deviceSettings)),
  map: ({ page }, provide) => provide(new MapDriver(page)),
  capture: ({ page }, provide, testInfo) => provide((name) => captureScreen(page, testInfo, name)),

  async app({ page, device, backend }, provide) {
    const app = new AppDriver(page, device, backend.apiUrl);
    await app.install();
    await provide(app);
  },

  pageErrors: [
    async ({ page }, provide) => {
      const errors: Error[] = [];
      page.on("pageerror", (error) => errors.push(error));
      await provide(errors);
      expect(
        errors.map((error) => error.stack ?? error.message),
        "uncaught page errors",
      ).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
