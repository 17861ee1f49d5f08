import { cpSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { createElevationFiles } from "./elevation";
import { createLandscape } from "./landscape";
import { createMapFeatures } from "./mapFeatures";
import { encodeOsmFile } from "./osmFile";
import { getOutputPaths } from "./outputPaths";
import { createPreserveFiles } from "./preserveFiles";
import { writeSchedule } from "./schedule";
import { loadSea } from "./sea";
import { readSources } from "./sources";

function generateSample(sampleDirectory: string, outputDirectory: string): void {
  const paths = getOutputPaths(outputDirectory);
  const sources = readSources(sampleDirectory);
  const sea = loadSea();
  const landscape = createLandscape(sources, sea);

  cpSync(path.join(sampleDirectory, "content"), paths.contentDirectory, { recursive: true });
  for (const site of landscape.sites) {
    for (const [name, content] of Object.entries(createPreserveFiles(site))) {
      writeFileSync(path.join(paths.contentDirectory, "preserves", site.source.id, name), content);
    }
  }
  writeSchedule(paths.contentDirectory, new Date());

  writeFileSync(paths.osmFile, encodeOsmFile(createMapFeatures(landscape, sources.region)));
  const seaFeatures = sea.map((coordinates) => ({
    type: "Feature",
    properties: {},
    geometry: { type: "Polygon", coordinates },
  }));
  writeFileSync(
    paths.waterPolygonsFile,
    JSON.stringify({ type: "FeatureCollection", features: seaFeatures }),
  );
  mkdirSync(paths.elevationDirectory, { recursive: true });
  for (const { name, content } of createElevationFiles(landscape)) {
    writeFileSync(path.join(paths.elevationDirectory, name), content);
  }
}

const outputDirectory = process.argv[2];
if (outputDirectory === undefined) {
  console.error("Usage: tsx dev/sample/src/main.ts OUTPUT_DIRECTORY");
  process.exit(2);
}
generateSample(fileURLToPath(new URL("..", import.meta.url)), outputDirectory);
