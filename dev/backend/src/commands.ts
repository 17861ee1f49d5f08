import { execa, ExecaError, type Options } from "execa";

import { SERVER_EXECUTABLE } from "./paths";

export type Environment = Record<string, string>;

/** A failure whose message tells the developer what to fix, so it is shown without a stack trace. */
export class SetupError extends Error {}

/** Runs a command to completion and returns its output. */
export async function runCommand(
  file: string,
  commandArguments: string[],
  options: Pick<Options, "cwd" | "env">,
): Promise<string> {
  try {
    const { all } = await execa(file, commandArguments, { ...options, all: true, stdin: "ignore" });
    return all;
  } catch (error) {
    if (!(error instanceof ExecaError)) throw error;
    const message =
      error.code === "ENOENT" ? `${file} is not installed, or is not on PATH.` : error.message;
    throw new SetupError(message, { cause: error });
  }
}

export function runSassafras(commandArguments: string[], env: Environment): Promise<string> {
  return runCommand(SERVER_EXECUTABLE, commandArguments, { env });
}

/** Announces a step, runs it, and reports how long it took. */
export async function runStep<T>(description: string, action: () => Promise<T>): Promise<T> {
  console.log(`${description}...`);
  const startedAt = performance.now();
  const result = await action();
  console.log(`  done in ${((performance.now() - startedAt) / 1000).toFixed(1)} s`);
  return result;
}
