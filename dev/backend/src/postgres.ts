import { userInfo } from "node:os";

import pg from "pg";

import { SetupError } from "./commands";

const CONNECT_TIMEOUT_MS = 3000;
const MAINTENANCE_DATABASE = "postgres";
const UNKNOWN_DATABASE_CODE = "3D000";

/** Returns the URL of an existing database, on the server that DATABASE_URL or a local default names. */
export async function findPostgres(): Promise<string> {
  const configuredUrl = process.env.DATABASE_URL;
  const failures: string[] = [];
  for (const url of configuredUrl ? [configuredUrl] : listDefaultUrls()) {
    try {
      return await checkConnection(url);
    } catch (error) {
      failures.push((error as Error).message || "connection refused");
    }
  }
  const location = configuredUrl ? "DATABASE_URL" : "127.0.0.1:5432";
  throw new SetupError(
    `PostgreSQL is not available at ${location} (${failures[0]}): start it, or set DATABASE_URL.`,
  );
}

export function replaceDatabaseName(serverUrl: string, name: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Creates the database of databaseUrl unless it exists. */
export async function createDatabase(serverUrl: string, databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runQuery(serverUrl, "SELECT 1 FROM pg_database WHERE datname = $1", [
    name,
  ]);
  if (rowCount === 0) await runQuery(serverUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

export async function dropDatabase(serverUrl: string, databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runQuery(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

/** Homebrew names its role after the user, Docker names it postgres, and Debian trusts only its socket. */
function listDefaultUrls(): string[] {
  const user = encodeURIComponent(userInfo().username);
  const address = `127.0.0.1:5432/${MAINTENANCE_DATABASE}`;
  return [
    `postgres://postgres@${address}`,
    `postgres://${user}@${address}`,
    `postgres://${user}@${address}?host=/var/run/postgresql`,
  ];
}

/** Returns url, or that of the maintenance database if the database of url does not exist yet. */
async function checkConnection(url: string): Promise<string> {
  try {
    await runQuery(url, "SELECT 1");
    return url;
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) throw error;
    return replaceDatabaseName(url, MAINTENANCE_DATABASE);
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runQuery(
  url: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}
