import { existsSync } from "node:fs";
import { cp, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { startNwsFake } from "@sassafras/fake-services/nwsFake";
import { type SmtpSinkOptions, startSmtpSink } from "@sassafras/fake-services/smtpSink";
import { writeSchedule } from "@sassafras/sample/schedule";

import { bookSampleSeats } from "./bookings";
import type { CleanupStack } from "./cleanupStack";
import { type Environment, runSassafras } from "./commands";
import { cloneDataDirectory } from "./files";
import { SERVER_EXECUTABLE } from "./paths";
import type { PreparedSample } from "./prepare";
import { startService } from "./service";

export interface BackendOptions {
  sample: PreparedSample;
  /** Receives this backend's content and data directories. */
  directory: string;
  host: string;
  port: number;
  mailSink?: SmtpSinkOptions;
  /** Must include DATABASE_URL, REDIS_URL and JWT_SECRET. */
  env: Environment;
}

export interface Backend {
  apiUrl: string;
  mailSinkUrl: string;
  nwsUrl: string;
  contentDirectory: string;
  /** Resolves with a description of the server's exit. */
  serverExit: Promise<string>;
  /** Runs `content publish` on contentDirectory and returns its report. */
  publish: () => Promise<string>;
  /** Runs a sassafras command with this backend's configuration and returns its output. */
  runSassafras: (commandArguments: string[]) => Promise<string>;
  /** Returns the newest code sent to an address. It has arrived once POST /auth/codes has answered. */
  readSignInCode: (email: string) => Promise<string>;
}

/** Starts the fake services and the real server on the sample. cleanup stops them. */
export async function startBackend(
  options: BackendOptions,
  cleanup: CleanupStack,
): Promise<Backend> {
  const { contentDirectory, dataDirectory } = await installSample(
    options.sample,
    options.directory,
  );
  const mailSink = await startSmtpSink(options.mailSink);
  cleanup.add(mailSink.close);
  const nwsFake = await startNwsFake({ port: 0 });
  cleanup.add(nwsFake.close);

  const env = {
    DATA_DIRECTORY: dataDirectory,
    LISTEN_ADDRESS: `${options.host}:${options.port}`,
    SMTP_URL: mailSink.smtpUrl,
    MAIL_FROM: "Two Rivers Land Trust <trails@example.org>",
    NWS_BASE_URL: nwsFake.url,
    LOG_LEVEL: process.env.LOG_LEVEL ?? "warn",
    ...options.env,
  };
  const publish = (): Promise<string> =>
    runSassafras(["content", "publish", contentDirectory], env);
  await runSassafras(["migrate"], env);
  await publish();

  const apiUrl = `http://127.0.0.1:${options.port}`;
  const server = await startService({
    name: "server",
    file: SERVER_EXECUTABLE,
    commandArguments: ["serve"],
    env,
    readinessUrl: `${apiUrl}/health`,
  });
  cleanup.add(server.stop);
  await bookSampleSeats(apiUrl, mailSink);

  return {
    apiUrl,
    mailSinkUrl: mailSink.httpUrl,
    nwsUrl: nwsFake.url,
    contentDirectory,
    serverExit: server.exit,
    publish,
    runSassafras: (commandArguments) => runSassafras(commandArguments, env),
    readSignInCode: async (email) => mailSink.getSignInCode(email),
  };
}

/** Copies the sample into directory unless this version of it is there, and dates its events from today. */
async function installSample(
  sample: PreparedSample,
  directory: string,
): Promise<{ contentDirectory: string; dataDirectory: string }> {
  const contentDirectory = path.join(directory, "content");
  const dataDirectory = path.join(directory, "data");
  const keyPath = path.join(directory, "sample-key");
  if (!existsSync(keyPath) || (await readFile(keyPath, "utf8")) !== sample.key) {
    await mkdir(directory, { recursive: true });
    for (const stalePath of [keyPath, contentDirectory, dataDirectory]) {
      await rm(stalePath, { recursive: true, force: true });
    }
    await cp(sample.contentDirectory, contentDirectory, { recursive: true });
    cloneDataDirectory(sample.dataDirectory, dataDirectory);
    await writeFile(keyPath, sample.key);
  }
  writeSchedule(contentDirectory, new Date());
  return { contentDirectory, dataDirectory };
}
