import { Redis } from "ioredis";

import { SetupError } from "./commands";

const DEFAULT_ADDRESS = "127.0.0.1:6379";
const TIMEOUT_MS = 3000;

/** Returns REDIS_URL or the local default, once Redis has answered there. */
export async function findRedis(): Promise<string> {
  const configuredUrl = process.env.REDIS_URL;
  const url = configuredUrl || `redis://${DEFAULT_ADDRESS}`;
  try {
    await runWithRedis(url, (redis) => redis.ping());
    return url;
  } catch (error) {
    const location = configuredUrl ? "REDIS_URL" : DEFAULT_ADDRESS;
    throw new SetupError(
      `Redis is not available at ${location} (${(error as Error).message}): start it, or set REDIS_URL.`,
    );
  }
}

/** Removes what a server with this REDIS_NAMESPACE stored. */
export async function deleteNamespace(url: string, namespace: string): Promise<void> {
  await runWithRedis(url, async (redis) => {
    const keys = await redis.keys(`*${namespace}*`);
    if (keys.length > 0) await redis.del(keys);
    await redis.srem("asynq:queues", namespace);
  });
}

async function runWithRedis(
  url: string,
  action: (redis: Redis) => Promise<unknown>,
): Promise<void> {
  const redis = new Redis(url, {
    retryStrategy: null,
    connectTimeout: TIMEOUT_MS,
    commandTimeout: TIMEOUT_MS,
  });
  // A command fails with only "Connection is closed"; the error event has the cause.
  const connectionFailure = new Promise((_, reject) => redis.on("error", reject));
  try {
    await Promise.race([connectionFailure, action(redis)]);
  } finally {
    redis.disconnect();
  }
}
