import { existsSync } from "node:fs";
import { mkdir, readdir, rename, rm, stat, utimes } from "node:fs/promises";
import path from "node:path";

import lockfile from "proper-lockfile";

const MAX_UNUSED_AGE_MS = 24 * 60 * 60 * 1000;
const LOCK_OPTIONS = {
  realpath: false,
  stale: 20_000,
  retries: { retries: 3600, factor: 1, minTimeout: 250 },
};

export interface CacheEntry {
  cacheDirectory: string;
  stage: string;
  key: string;
}

/** Runs action while no other process holds the lock on targetPath. */
export async function runWithLock<T>(targetPath: string, action: () => Promise<T>): Promise<T> {
  await mkdir(path.dirname(targetPath), { recursive: true });
  if (await lockfile.check(targetPath, LOCK_OPTIONS)) {
    console.log(`Waiting for another process to finish ${targetPath}...`);
  }
  await lockfile.lock(targetPath, LOCK_OPTIONS);
  // proper-lockfile's own exit hook is overwritten by that of execa, so Ctrl-C would leave the lock.
  const release = (): void => lockfile.unlockSync(targetPath, { realpath: false });
  process.once("exit", release);
  try {
    return await action();
  } finally {
    process.off("exit", release);
    release();
  }
}

/**
 * Returns the directory of an entry, calling build to fill it if it does not exist. Concurrent
 * callers wait for one build, and a build that fails or is killed leaves no entry.
 */
export async function getOrBuildEntry(
  { cacheDirectory, stage, key }: CacheEntry,
  build: (directory: string) => Promise<void>,
): Promise<string> {
  const stageDirectory = path.join(cacheDirectory, stage);
  const entryDirectory = path.join(stageDirectory, key);
  await runWithLock(entryDirectory, async () => {
    if (existsSync(entryDirectory)) {
      await utimes(entryDirectory, new Date(), new Date());
      return;
    }
    const partialDirectory = `${entryDirectory}.partial`;
    await rm(partialDirectory, { recursive: true, force: true });
    await mkdir(partialDirectory);
    await build(partialDirectory);
    await rename(partialDirectory, entryDirectory);
    await removeUnusedEntries(stageDirectory);
  });
  return entryDirectory;
}

async function removeUnusedEntries(stageDirectory: string): Promise<void> {
  // Names with an extension are locks and builds in progress, which other processes remove.
  const keys = (await readdir(stageDirectory)).filter((name) => path.extname(name) === "");
  for (const entryDirectory of keys.map((key) => path.join(stageDirectory, key))) {
    const { mtimeMs } = await stat(entryDirectory);
    if (Date.now() - mtimeMs > MAX_UNUSED_AGE_MS)
      await rm(entryDirectory, { recursive: true, force: true });
  }
}
