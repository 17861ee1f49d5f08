import { cp, rm } from "node:fs/promises";
import path from "node:path";

import { getOutputPaths } from "@sassafras/sample/outputPaths";

import { getOrBuildEntry } from "./cache";
import { runCommand, runSassafras, runStep } from "./commands";
import { cloneDataDirectory, hashFiles, listFiles } from "./files";
import { buildServer, hashGoPackage } from "./goServer";
import { CACHE_DIRECTORY, ROOT_DIRECTORY, SAMPLE_DIRECTORY } from "./paths";

/** Directories in the cache, which must be copied before anything writes to them. */
export interface PreparedSample {
  /** Changes whenever the contents of the directories could. */
  key: string;
  contentDirectory: string;
  /** Holds the imported map and a release of the content, without events. */
  dataDirectory: string;
}

/** Builds the server, then generates, imports and publishes the sample unless the cache has it. */
export async function prepareBackend(): Promise<PreparedSample> {
  await runStep("Compiling the server (about 2 minutes the first time)", buildServer);

  const pinnedKey = process.env.SASSAFRAS_SAMPLE_KEY;
  const sampleKey = pinnedKey ?? hashSample();
  const mapKey = pinnedKey ?? (await hashGoPackage("./internal/basemap", sampleKey));
  const releaseKey = pinnedKey ?? (await hashGoPackage("./internal/feed", mapKey));

  const sampleDirectory = await runStage(
    "generated",
    sampleKey,
    "Generating the sample's trails, roads and hills",
    generateSample,
  );
  const { contentDirectory, osmFile, elevationDirectory, waterPolygonsFile } =
    getOutputPaths(sampleDirectory);

  const mapDirectory = await runStage(
    "map",
    mapKey,
    "Importing the map and drawing the region's tiles",
    (directory) =>
      runSassafras(
        [
          "map",
          "import",
          osmFile,
          "--elevation-directory",
          elevationDirectory,
          "--water-polygons",
          waterPolygonsFile,
        ],
        { DATA_DIRECTORY: directory },
      ),
  );
  const dataDirectory = await runStage(
    "release",
    releaseKey,
    "Drawing the preserves' tiles and building their packs",
    (directory) => {
      cloneDataDirectory(mapDirectory, directory);
      return publishWithoutEvents(contentDirectory, directory);
    },
  );
  return { key: releaseKey, contentDirectory, dataDirectory };
}

function runStage(
  stage: string,
  key: string,
  description: string,
  build: (directory: string) => Promise<unknown>,
): Promise<string> {
  return getOrBuildEntry({ cacheDirectory: CACHE_DIRECTORY, stage, key }, async (directory) => {
    await runStep(description, () => build(directory));
  });
}

function hashSample(): string {
  const files = ["content", "geography", "src"].flatMap((name) =>
    listFiles(path.join(SAMPLE_DIRECTORY, name)).map((file) => path.join(name, file)),
  );
  return hashFiles(
    SAMPLE_DIRECTORY,
    files.filter((file) => !file.endsWith(".test.ts")),
  );
}

function generateSample(outputDirectory: string): Promise<string> {
  const script = path.join(SAMPLE_DIRECTORY, "src/main.ts");
  // A larger young generation halves the time spent collecting the generator's short-lived points.
  const nodeFlags = ["--max-semi-space-size=128", "--import", "tsx"];
  return runCommand(process.execPath, [...nodeFlags, script, outputDirectory], {
    cwd: ROOT_DIRECTORY,
  });
}

/** Events are stored in PostgreSQL, which the cache does not include. */
async function publishWithoutEvents(
  contentDirectory: string,
  dataDirectory: string,
): Promise<void> {
  const copyDirectory = path.join(dataDirectory, "content");
  await cp(contentDirectory, copyDirectory, {
    recursive: true,
    filter: (source) => path.basename(source) !== "events.csv",
  });
  await runSassafras(["content", "publish", copyDirectory], { DATA_DIRECTORY: dataDirectory });
  await rm(copyDirectory, { recursive: true });
}
