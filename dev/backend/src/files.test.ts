import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { cloneDataDirectory, hashFiles, listFiles } from "./files";

const rootDirectory = mkdtempSync(path.join(tmpdir(), "files-"));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

function createDirectory(files: Record<string, string>): string {
  const directory = mkdtempSync(path.join(rootDirectory, "tree-"));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
    writeFileSync(path.join(directory, name), content);
  }
  return directory;
}

function hashTree(files: Record<string, string>): string {
  const directory = createDirectory(files);
  return hashFiles(directory, listFiles(directory));
}

test("equal files have the same hash in any directory", () => {
  expect(hashTree({ "tiles/style.go": "a" })).toBe(hashTree({ "tiles/style.go": "a" }));
});

test.each([
  ["content", { "style.go": "b" }],
  ["name", { "colors.go": "a" }],
])("the hash changes with a file's %s", (_, files) => {
  expect(hashTree(files)).not.toBe(hashTree({ "style.go": "a" }));
});

test("a cloned data directory has every file except the locks", () => {
  const source = createDirectory({ "maps/current": "1", "maps/.lock": "", "publish.lock": "" });
  const target = path.join(rootDirectory, "clone");
  cloneDataDirectory(source, target);

  expect(listFiles(target)).toEqual([path.join("maps", "current")]);
});
