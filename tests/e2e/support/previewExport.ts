import { once } from "node:events";
import { existsSync } from "node:fs";
import { readdir, readFile, stat, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { execa } from "execa";
import sirv from "sirv";

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL("../../..", import.meta.url));
const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dev/preview");
const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, "dist");
const STAMP_PATH = path.join(EXPORT_DIRECTORY, "source-time.txt");

const SOURCE_PATHS = [
  "package-lock.json",
  "packages/app/app",
  "packages/app/assets",
  "packages/app/src",
  "packages/map/src",
  "packages/shared/src",
  "dev/stand-ins/src",
  "dev/preview/app.json",
  "dev/preview/index.tsx",
  "dev/preview/public",
  "dev/preview/src",
];

/** The latest modification time of a file, or of a directory and everything in it. */
async function getModifiedTime(sourcePath: string): Promise<number> {
  const status = await stat(sourcePath);
  const names = status.isDirectory() ? await readdir(sourcePath) : [];
  const times = await Promise.all(
    names.map((name) => getModifiedTime(path.join(sourcePath, name))),
  );
  return Math.max(status.mtimeMs, ...times);
}

/** Exports the preview for the web, unless no source has changed since the last export. */
export async function exportPreview(): Promise<void> {
  const times = await Promise.all(
    SOURCE_PATHS.map((sourcePath) => getModifiedTime(path.join(REPOSITORY_DIRECTORY, sourcePath))),
  );
  const sourceTime = String(Math.max(...times));
  if (existsSync(STAMP_PATH) && (await readFile(STAMP_PATH, "utf8")) === sourceTime) return;

  console.log("Exporting the preview...");
  await execa("expo", ["export", "--platform", "web", "--no-minify"], {
    cwd: PREVIEW_DIRECTORY,
    preferLocal: true,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  await writeFile(STAMP_PATH, sourceTime);
}

export interface PreviewServer {
  url: string;
  stop: () => void;
}

export async function servePreview(): Promise<PreviewServer> {
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, maxAge: 3600 }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
