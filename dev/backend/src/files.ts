import { createHash } from "node:crypto";
import { copyFileSync, linkSync, mkdirSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

/** Returns the path of every file under directory, relative to it and sorted. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}

/** Returns a hash of the names and contents of files, which is the same in every checkout. */
export function hashFiles(baseDirectory: string, relativePaths: string[], salt = ""): string {
  const hash = createHash("sha256").update(salt);
  for (const relativePath of relativePaths) {
    hash.update(`\0${relativePath}\0`).update(readFileSync(path.join(baseDirectory, relativePath)));
  }
  return hash.digest("hex").slice(0, 16);
}

/**
 * Clones a server data directory with hard links, which is safe because the server replaces files
 * and never edits them. Lock files are left out: a shared one would lock every clone at once.
 */
export function cloneDataDirectory(source: string, target: string): void {
  mkdirSync(target, { recursive: true });
  const cloneFile = statSync(source).dev === statSync(target).dev ? linkSync : copyFileSync;
  for (const entry of readdirSync(source, { withFileTypes: true })) {
    if (entry.name.endsWith(".lock")) continue;
    const clone = entry.isDirectory() ? cloneDataDirectory : cloneFile;
    clone(path.join(source, entry.name), path.join(target, entry.name));
  }
}
