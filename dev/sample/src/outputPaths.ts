import path from "node:path";

export type OutputPaths = {
  contentDirectory: string;
  osmFile: string;
  elevationDirectory: string;
  waterPolygonsFile: string;
};

/** Names what the generator writes in outputDirectory. */
export function getOutputPaths(outputDirectory: string): OutputPaths {
  return {
    contentDirectory: path.join(outputDirectory, "content"),
    osmFile: path.join(outputDirectory, "region.osm.pbf"),
    elevationDirectory: path.join(outputDirectory, "elevation"),
    waterPolygonsFile: path.join(outputDirectory, "sea.geojson"),
  };
}
