import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "yaml";
import { z } from "zod";

const pairSchema = z.tuple([z.number(), z.number()]);
const lineSchema = z.array(pairSchema).min(2);
const circleSchema = z.object({ center: pairSchema, radius: z.number() });
const waypointsSchema = z.array(z.union([z.string(), pairSchema])).min(2);
const numberedRoadSchema = z.object({
  name: z.string(),
  ref: z.string(),
  through: waypointsSchema,
});

const regionSchema = z.object({
  rivers: z.array(z.object({ name: z.string(), width: z.number(), through: waypointsSchema })),
  motorways: z.array(numberedRoadSchema),
  highways: z.array(numberedRoadSchema),
});

const layoutSchema = z.object({
  boundary: lineSchema,
  road: lineSchema,
  creek: lineSchema,
  creekWidth: z.number(),
  branches: z.array(lineSchema),
  pond: circleSchema.optional(),
  summit: pairSchema,
  meadows: z.array(circleSchema),
  wetlands: z.array(circleSchema).default([]),
  points: z.record(z.string(), pairSchema),
  routes: z.record(z.string(), z.string()),
  paths: z.array(z.string()),
});

// The generator replaces site, and each trail's route, with geometry. Other keys pass through.
const preserveSchema = z.looseObject({
  name: z.string(),
  trails: z.array(z.looseObject({ name: z.string(), route: z.string() })),
  site: z.object({
    center: pairSchema,
    acres: z.number(),
    layout: z.string(),
    isMirrored: z.boolean().default(false),
    hillHeight: z.number(),
    road: z.string(),
    creek: z.string(),
    pond: z.string().optional(),
    pois: z.array(z.object({ name: z.string(), kind: z.string(), at: z.string() })),
  }),
});

export type RegionSource = z.infer<typeof regionSchema>;
export type NumberedRoadSource = z.infer<typeof numberedRoadSchema>;
export type Waypoint = z.infer<typeof waypointsSchema>[number];
export type Layout = z.infer<typeof layoutSchema>;
export type PreserveSource = {
  id: string;
  document: z.infer<typeof preserveSchema>;
  layout: Layout;
};
export type Sources = { region: RegionSource; preserves: PreserveSource[] };

/** Reads the committed files of sampleDirectory, the root of this package. */
export function readSources(sampleDirectory: string): Sources {
  const readYaml = <T>(schema: z.ZodType<T>, relativePath: string): T => {
    const result = schema.safeParse(
      parse(readFileSync(path.join(sampleDirectory, relativePath), "utf8")),
    );
    if (!result.success) throw new Error(`${relativePath}: ${z.prettifyError(result.error)}`);
    return result.data;
  };
  const layouts = readYaml(z.record(z.string(), layoutSchema), "geography/layouts.yaml");
  const ids = readdirSync(path.join(sampleDirectory, "content/preserves"), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name)
    .sort();
  return {
    region: readYaml(regionSchema, "geography/region.yaml"),
    preserves: ids.map((id) => {
      const document = readYaml(preserveSchema, `content/preserves/${id}/preserve.yaml`);
      return { id, document, layout: getEntry(layouts, document.site.layout) };
    }),
  };
}

/** Returns record[key], or throws an error that lists the valid keys. */
export function getEntry<T>(record: Record<string, T>, key: string): T {
  const value = record[key];
  if (value === undefined) {
    throw new Error(`unknown key "${key}", expected one of: ${Object.keys(record).join(", ")}`);
  }
  return value;
}
