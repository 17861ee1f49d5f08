import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";

import type { MailMessage } from "@sassafras/fake-services/smtpSink";
import getPort from "get-port";

import { startBackend } from "./backend";
import { SAMPLE_ACCOUNT } from "./bookings";
import { CleanupStack } from "./cleanupStack";
import { runStep, SetupError } from "./commands";
import { startMetro, startPreview } from "./expo";
import { findLanAddress } from "./lanAddress";
import { DEVELOPMENT_DIRECTORY } from "./paths";
import { createDatabase, findPostgres, replaceDatabaseName } from "./postgres";
import { prepareBackend } from "./prepare";
import { findRedis } from "./redis";

const INSTANCE_NAME = "sassafras_development";

/** Runs every service, and throws when one of them exits. */
async function runDevelopment(cleanup: CleanupStack): Promise<void> {
  const postgresUrl = await findPostgres();
  const redisUrl = await findRedis();
  const databaseUrl = process.env.DATABASE_URL || replaceDatabaseName(postgresUrl, INSTANCE_NAME);
  await createDatabase(postgresUrl, databaseUrl);
  const sample = await prepareBackend();

  const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress(networkInterfaces()) ?? "127.0.0.1";
  const apiPort = await getPort({ port: 8080 });
  const metroPort = await getPort({ port: 8081 });
  const previewPort = await getPort({ port: 8082 });
  const previewUrl = `http://localhost:${previewPort}`;
  const mailSink = { httpPort: await getPort({ port: 8025 }), onMessage: printMessage };
  const env = {
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    REDIS_NAMESPACE: INSTANCE_NAME,
    JWT_SECRET: readOrCreateJwtSecret(),
    ALLOWED_ORIGINS: `${previewUrl},http://127.0.0.1:${previewPort}`,
  };
  const backendOptions = {
    sample,
    directory: DEVELOPMENT_DIRECTORY,
    host: "0.0.0.0",
    port: apiPort,
    mailSink,
    env,
  };
  const [backend, ...bundlers] = await runStep(
    "Publishing the sample, and starting the server, Metro and the preview",
    () =>
      Promise.all([
        startBackend(backendOptions, cleanup),
        startMetro(metroPort, lanAddress, apiPort),
        startPreview(previewPort, apiPort, mailSink.httpPort),
      ]),
  );
  for (const bundler of bundlers) cleanup.add(bundler.stop);

  console.log(`
Sassafras is running. Press Ctrl-C to stop.

  Browser preview   ${previewUrl} (the first page load bundles the app, and is slow)
  Phone             http://${lanAddress}:${metroPort} (open it in a development build)
  Server            ${backend.apiUrl} (from a phone: http://${lanAddress}:${apiPort})
  Mail              ${backend.mailSinkUrl}/messages (sign-in codes are also printed here)
`);
  throw new SetupError(
    await Promise.race([backend.serverExit, ...bundlers.map(({ exit }) => exit)]),
  );
}

/** The server is reachable from the local network, so the secret is random. It is kept so that sessions last. */
function readOrCreateJwtSecret(): string {
  const secretPath = path.join(DEVELOPMENT_DIRECTORY, "jwt-secret");
  if (!existsSync(secretPath)) {
    mkdirSync(DEVELOPMENT_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(secretPath, "utf8");
}

function printMessage({ to, subject, signInCode }: MailMessage): void {
  if (to.includes(SAMPLE_ACCOUNT.email)) return;
  console.log(`[mail] To ${to.join(", ")}: ${subject}${signInCode ? `: ${signInCode}` : ""}`);
}

function waitForSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, resolve);
  });
}

const cleanup = new CleanupStack();
try {
  await Promise.race([waitForSignal(), runDevelopment(cleanup)]);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
await cleanup.run();
// Exiting also kills the processes of a step that a signal interrupted.
process.exit();
