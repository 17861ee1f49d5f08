import { z } from "zod";

import { zPackPart, type PackPart } from "../api";

const packFailureSchema = z.enum([
  "connection",
  "wifi_lost",
  "storage",
  "interrupted",
  "missing_files",
]);

/** What the phone stores for one preserve. An update has both installed and download. */
export const packRecordSchema = z.object({
  preserveId: z.string(),
  /** Kept so that a pack can be named after the feed drops its preserve. */
  preserveName: z.string(),
  installed: z
    .object({
      contentVersion: z.int(),
      downloadedAt: z.iso.datetime(),
      parts: z.array(zPackPart),
    })
    .nullable(),
  download: z
    .object({
      state: z.enum(["queued", "downloading", "failed"]),
      failure: packFailureSchema.nullable(),
      allowsCellular: z.boolean(),
      /** The manifest's parts, once known. Their files are kept so that a retry skips them. */
      parts: z.array(zPackPart),
    })
    .nullable(),
});

export type PackRecord = z.infer<typeof packRecordSchema>;
export type PackDownload = NonNullable<PackRecord["download"]>;
export type PackFailure = z.infer<typeof packFailureSchema>;
export type PackState = PackDownload["state"] | "ready" | "stale";

/** feedVersion is the feed's contentVersion, or undefined when the feed has dropped the preserve. */
export function getPackState(record: PackRecord, feedVersion: number | undefined): PackState {
  if (record.download) return record.download.state;
  if (!record.installed) return "failed";
  return (feedVersion ?? 0) > record.installed.contentVersion ? "stale" : "ready";
}

/** parts without repeats: two packs, or two photos of one pack, can hold the same file. */
export function getUniqueParts(parts: readonly PackPart[]): PackPart[] {
  return [...new Map(parts.map((part) => [part.hash, part])).values()];
}

export function getTotalBytes(parts: readonly PackPart[]): number {
  return getUniqueParts(parts).reduce((total, part) => total + part.bytes, 0);
}

/** The free space that installing parts needs. An archive and its tiles coexist while it unpacks. */
export function getRequiredBytes(parts: readonly PackPart[]): number {
  const archiveSizes = parts.filter((part) => part.kind === "tiles").map((part) => part.bytes);
  return getTotalBytes(parts) + Math.max(0, ...archiveSizes);
}

/** The parts whose files must stay on the phone. The overview stays while any pack exists. */
export function getReferencedParts(
  records: readonly PackRecord[],
  overview: PackPart | null,
): PackPart[] {
  const parts = records.flatMap(({ installed, download }) => [
    ...(installed?.parts ?? []),
    ...(download?.parts ?? []),
  ]);
  return overview && records.length > 0 ? [...parts, overview] : parts;
}
