import type { PackFailure, PackRecord } from "@sassafras/shared/packs/packRecord";

import { selectBundle, selectFeedEntry, useFeedStore } from "../../stores/feedStore";
import { usePackStore } from "../../stores/packStore";
import { readBundleFile } from "../feed/feedStorage";
import { addBundles } from "../feed/feedSynchronization";
import { scheduleQueueStep } from "./packQueue";
import { storedOverview, storedPacks } from "./packRecords";
import { findMissingParts, getPartPath } from "./partFiles";

function markFailed(record: PackRecord, failure: PackFailure): PackRecord {
  const parts = [...(record.download?.parts ?? []), ...(record.installed?.parts ?? [])];
  return { ...record, download: { state: "failed", failure, allowsCellular: false, parts } };
}

async function verifyRecord(record: PackRecord): Promise<PackRecord> {
  if (record.installed && (await findMissingParts(record.installed.parts)).length > 0) {
    return { ...markFailed(record, "missing_files"), installed: null };
  }
  const wasRunning = record.download !== null && record.download.state !== "failed";
  return wasRunning ? markFailed(record, "interrupted") : record;
}

/** Falls back on the pack's own bundle when the feed's copy was lost. */
async function restoreBundle({ preserveId, installed }: PackRecord): Promise<void> {
  const feed = useFeedStore.getState();
  const isDropped = feed.index !== null && !selectFeedEntry(feed, preserveId);
  const bundlePart = installed?.parts.find(({ kind }) => kind === "bundle");
  if (!bundlePart || isDropped || selectBundle(feed, preserveId)) return;

  const bundle = await readBundleFile(getPartPath(bundlePart));
  if (bundle && !selectBundle(useFeedStore.getState(), preserveId)) addBundles([bundle]);
}

/** Loads the pack records and checks them against the files. The feed must be loaded first. */
export async function loadPacks(): Promise<void> {
  const records = await Promise.all((await storedPacks.readAll()).records.map(verifyRecord));
  const overview = await storedOverview.read();
  const hasOverview = overview !== null && (await findMissingParts([overview])).length === 0;
  usePackStore.setState({ records, overview: hasOverview ? overview : null });
  await Promise.all(records.map(restoreBundle));
  void scheduleQueueStep();
}
