import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { utimes, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { type CacheEntry, getOrBuildEntry } from "./cache";

let entry: CacheEntry;
const writeOutput = (directory: string): Promise<void> =>
  writeFile(path.join(directory, "output"), "");

beforeEach(() => {
  entry = {
    cacheDirectory: mkdtempSync(path.join(tmpdir(), "cache-")),
    stage: "map",
    key: "first",
  };
});

afterEach(() => rmSync(entry.cacheDirectory, { recursive: true }));

test("concurrent callers share one build", async () => {
  // The callers that wait print a message.
  jest.spyOn(console, "log").mockImplementation();
  const build = jest.fn(writeOutput);
  const directories = await Promise.all([1, 2, 3].map(() => getOrBuildEntry(entry, build)));

  expect(build).toHaveBeenCalledTimes(1);
  expect(directories.map((directory) => readdirSync(directory))).toEqual([
    ["output"],
    ["output"],
    ["output"],
  ]);
});

test("a new key is built again", async () => {
  const build = jest.fn(writeOutput);
  await getOrBuildEntry(entry, build);
  await getOrBuildEntry({ ...entry, key: "second" }, build);

  expect(build).toHaveBeenCalledTimes(2);
});

test("the files of a failed build never reach the entry", async () => {
  const failedBuild = getOrBuildEntry(entry, async (directory) => {
    await writeFile(path.join(directory, "incomplete"), "");
    throw new Error("disk full");
  });
  await expect(failedBuild).rejects.toThrow("disk full");

  expect(readdirSync(await getOrBuildEntry(entry, writeOutput))).toEqual(["output"]);
});

test("a build removes only the entries that have not been used for a day", async () => {
  const unusedDirectory = await getOrBuildEntry(entry, writeOutput);
  const recentDirectory = await getOrBuildEntry({ ...entry, key: "second" }, writeOutput);
  await utimes(unusedDirectory, new Date(0), new Date(0));

  await getOrBuildEntry({ ...entry, key: "third" }, writeOutput);

  expect([existsSync(unusedDirectory), existsSync(recentDirectory)]).toEqual([false, true]);
});
