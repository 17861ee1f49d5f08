import path from "node:path";

import type { Environment } from "./commands";
import { ROOT_DIRECTORY } from "./paths";
import { type Service, startService } from "./service";

const SHARED_ENVIRONMENT = {
  BROWSER: "none",
  EXPO_NO_TELEMETRY: "1",
  // With the version check off, Expo starts without internet access and needs no EXPO_OFFLINE.
  EXPO_NO_DEPENDENCY_VALIDATION: "1",
  // Prevents the download of the DevTools shell, and Bonjour announcements.
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Starts Metro for a development build on a phone, which reaches this computer at lanAddress. */
export function startMetro(port: number, lanAddress: string, apiPort: number): Promise<Service> {
  return startExpo("metro", "packages/app", ["--dev-client"], port, {
    API_BASE_URL: `http://${lanAddress}:${apiPort}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  });
}

export function startPreview(
  port: number,
  apiPort: number,
  mailSinkPort: number,
): Promise<Service> {
  return startExpo("preview", "dev/preview", ["--web", "--localhost"], port, {
    EXPO_PUBLIC_API_BASE_URL: `http://127.0.0.1:${apiPort}`,
    EXPO_PUBLIC_MAIL_SINK_URL: `http://127.0.0.1:${mailSinkPort}`,
  });
}

function startExpo(
  name: string,
  projectPath: string,
  flags: string[],
  port: number,
  env: Environment,
): Promise<Service> {
  return startService({
    name,
    file: "expo",
    commandArguments: ["start", ...flags, "--port", String(port)],
    cwd: path.join(ROOT_DIRECTORY, projectPath),
    env: { ...SHARED_ENVIRONMENT, ...env },
    readinessUrl: `http://localhost:${port}/status`,
  });
}
