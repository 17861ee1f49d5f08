import { randomBytes } from "node:crypto";
import { rm } from "node:fs/promises";
import path from "node:path";

import getPort from "get-port";

import { type Backend, startBackend } from "./backend";
import { CleanupStack } from "./cleanupStack";
import { CACHE_DIRECTORY } from "./paths";
import { createDatabase, dropDatabase, findPostgres, replaceDatabaseName } from "./postgres";
import { prepareBackend } from "./prepare";
import { deleteNamespace, findRedis } from "./redis";

export interface IsolatedBackend extends Backend {
  /** Stops every process, and removes the database, the Redis keys and the directories. */
  stop: () => Promise<void>;
}

/** Starts the real server on the sample, with its own database, Redis namespace, files and ports. */
export async function startIsolatedBackend({
  allowedOrigins = [],
}: { allowedOrigins?: string[] } = {}): Promise<IsolatedBackend> {
  const postgresUrl = await findPostgres();
  const redisUrl = await findRedis();
  const sample = await prepareBackend();

  const name = `sassafras_test_${randomBytes(8).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(postgresUrl, name);
  // Hard links require the file system of the cache.
  const directory = path.join(CACHE_DIRECTORY, "instances", name);
  const cleanup = new CleanupStack();
  cleanup.add(() => rm(directory, { recursive: true, force: true }));
  cleanup.add(() => deleteNamespace(redisUrl, name));
  cleanup.add(() => dropDatabase(postgresUrl, databaseUrl));
  try {
    await createDatabase(postgresUrl, databaseUrl);
    const env = {
      DATABASE_URL: databaseUrl,
      REDIS_URL: redisUrl,
      REDIS_NAMESPACE: name,
      JWT_SECRET: randomBytes(32).toString("hex"),
      ALLOWED_ORIGINS: allowedOrigins.join(","),
      // Every test is the same client, so the limits per client address are turned off.
      REQUESTS_PER_MINUTE: "0",
      SIGN_IN_REQUESTS_PER_HOUR: "0",
    };
    const host = "127.0.0.1";
    const backend = await startBackend(
      { sample, directory, host, port: await getPort({ host }), env },
      cleanup,
    );
    return { ...backend, stop: () => cleanup.run() };
  } catch (error) {
    await cleanup.run();
    throw error;
  }
}
