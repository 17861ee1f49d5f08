import {
  zFeedIndex,
  zNoticeList,
  zOrganization,
  zPreserve,
  zPreserveBundle,
  zTrail,
  type Boundary,
  type PreserveBundle,
  type Tagged,
  type TrailElevation,
  type TrailGeometry,
  type TrailSegment,
} from "@sassafras/shared/api";
import { z } from "zod";

import { getAdapters } from "../../adapters/registry";
import type { FeedState } from "../../stores/feedStore";
import { defineRecord, parseJson } from "../storage";

// Bundles are files because Android's AsyncStorage holds 6 MB in all. Each version has its own
// file and the record switches last, so an interrupted write never replaces good content.
const BUNDLE_DIRECTORY = "feed";

function createTaggedSchema<Data>(schema: z.ZodType<Data>): z.ZodType<Tagged<Data> | null> {
  return z.object({ data: schema, etag: z.string().nullable() }).nullable();
}

const feedRecordSchema = z.object({
  index: createTaggedSchema(zFeedIndex),
  organization: createTaggedSchema(zOrganization),
  notices: createTaggedSchema(zNoticeList),
  noticesCheckedAt: z.iso.datetime().nullable(),
  bundleFileNames: z.array(z.string()),
});

const feedRecord = defineRecord("feed", 1, feedRecordSchema);

/** Accepts any object or array without reading its contents. */
function createOpaqueSchema<Data>(): z.ZodType<Data> {
  return z.custom<Data>((value) => typeof value === "object" && value !== null);
}

// A stored bundle was validated in full when it was fetched. Its coordinates are not validated
// again, because that would be most of the work before the first screen.
const storedBundleSchema = zPreserveBundle.extend({
  preserve: zPreserve.extend({ boundary: createOpaqueSchema<Boundary>() }),
  trails: z.array(
    zTrail.extend({
      geometry: createOpaqueSchema<TrailGeometry>(),
      elevation: createOpaqueSchema<TrailElevation>().nullable(),
    }),
  ),
  network: createOpaqueSchema<TrailSegment[]>(),
});

type StoredFeed = Pick<
  FeedState,
  "index" | "organization" | "notices" | "noticesCheckedAt" | "bundles"
>;

function getBundleFileName({ preserve }: PreserveBundle): string {
  return `${preserve.id}.${preserve.contentVersion}.json`;
}

/** Null when the file is missing, unreadable or damaged. */
export async function readBundleFile(
  path: string,
  schema: z.ZodType<PreserveBundle> = zPreserveBundle,
): Promise<PreserveBundle | null> {
  const text = await getAdapters()
    .fileSystem.readText(path)
    .catch(() => null);
  return text === null ? null : parseJson(text, schema);
}

/** Leaves out and removes any damaged bundle, which the next synchronization fetches again. */
export async function readStoredFeed(): Promise<StoredFeed | null> {
  const record = await feedRecord.read();
  if (!record) return null;

  const { bundleFileNames, ...documents } = record;
  const bundles = await Promise.all(
    bundleFileNames.map(async (fileName) => {
      const path = `${BUNDLE_DIRECTORY}/${fileName}`;
      const bundle = await readBundleFile(path, storedBundleSchema);
      if (!bundle) await Promise.allSettled([getAdapters().fileSystem.remove(path)]);
      return bundle;
    }),
  );
  return { ...documents, bundles: bundles.filter((bundle) => bundle !== null) };
}

export async function writeStoredFeed(feed: StoredFeed): Promise<void> {
  const { fileSystem } = getAdapters();
  const { index, organization, notices, noticesCheckedAt, bundles } = feed;
  const previousRecord = await feedRecord.read().catch(() => null);
  const recordedFileNames = new Set(previousRecord?.bundleFileNames);
  const existingFileNames = new Set(await fileSystem.listDirectory(BUNDLE_DIRECTORY));

  for (const bundle of bundles) {
    const fileName = getBundleFileName(bundle);
    if (recordedFileNames.has(fileName) && existingFileNames.has(fileName)) continue;
    await fileSystem.writeFile(`${BUNDLE_DIRECTORY}/${fileName}`, JSON.stringify(bundle));
  }

  const bundleFileNames = bundles.map(getBundleFileName);
  await feedRecord.write({ index, organization, notices, noticesCheckedAt, bundleFileNames });

  for (const fileName of existingFileNames) {
    if (bundleFileNames.includes(fileName)) continue;
    await fileSystem.remove(`${BUNDLE_DIRECTORY}/${fileName}`);
  }
}
