import { defineConfig } from "@playwright/test";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome", "chrome"];

/** Undefined selects the browser that `npx playwright install chromium` downloads. */
function findChromium(): string | undefined {
  const installedPaths = CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true }));
  return process.env.CHROMIUM_PATH ?? installedPaths.find((path) => path !== null);
}

export default defineConfig({
  globalSetup: "./support/globalSetup.ts",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    contextOptions: { reducedMotion: "reduce" },
    // The preview's service worker would hide requests from page.route.
    serviceWorkers: "block",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testDir: "flows", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "screenshots",
      testMatch: "*.shots.ts",
      timeout: 300_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
});
