import { setTimeout } from "node:timers/promises";

import { execa } from "execa";

import { type Environment, SetupError } from "./commands";

export interface ServiceOptions {
  /** Prefixes each line of the process's output. */
  name: string;
  file: string;
  commandArguments: string[];
  cwd?: string;
  env: Environment;
  /** Answers 200 once the service is ready. */
  readinessUrl: string;
}

export interface Service {
  /** Resolves with a description of the exit, whatever its cause. */
  exit: Promise<string>;
  stop: () => Promise<void>;
}

const START_TIMEOUT_MS = 120_000;
const REQUEST_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 100;

/** Starts a long-running process, which is killed when this one exits, and waits until it is ready. */
export async function startService({
  name,
  file,
  commandArguments,
  readinessUrl,
  ...options
}: ServiceOptions): Promise<Service> {
  function* prefixLine(line: unknown): Generator<string> {
    if (line !== "") yield `[${name}] ${String(line)}`;
  }
  const subprocess = execa(file, commandArguments, {
    ...options,
    preferLocal: true,
    reject: false,
    buffer: false,
    stdin: "ignore",
    stdout: [prefixLine, "inherit"],
    stderr: [prefixLine, "inherit"],
  });
  let hasExited = false;
  const exit = subprocess.then(({ exitCode, signal }) => {
    hasExited = true;
    return `The ${name} process exited with ${signal ?? `status ${exitCode}`}.`;
  });
  const stop = async (): Promise<void> => {
    subprocess.kill();
    await exit;
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady(readinessUrl))) {
    if (hasExited) throw new SetupError(await exit);
    if (Date.now() > deadline) {
      await stop();
      throw new SetupError(`${readinessUrl} did not answer 200 within ${START_TIMEOUT_MS} ms.`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { exit, stop };
}

function isReady(url: string): Promise<boolean> {
  return fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }).then(
    (response) => response.ok,
    () => false,
  );
}
