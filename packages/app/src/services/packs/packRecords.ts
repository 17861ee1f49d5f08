import { zPackPart, type PackPart } from "@sassafras/shared/api";
import {
  packRecordSchema,
  type PackDownload,
  type PackRecord,
} from "@sassafras/shared/packs/packRecord";

import { selectPackRecord, usePackStore } from "../../stores/packStore";
import { defineCollection, defineRecord } from "../storage";

export const storedPacks = defineCollection("pack", 1, packRecordSchema);
export const storedOverview = defineRecord("overview", 1, zPackPart);

export function getPackRecord(preserveId: string): PackRecord | undefined {
  return selectPackRecord(usePackStore.getState(), preserveId);
}

/** Updates the store only. */
export function setPackRecord(record: PackRecord): void {
  usePackStore.setState(({ records }) => ({
    records: getPackRecord(record.preserveId)
      ? records.map((other) => (other.preserveId === record.preserveId ? record : other))
      : [...records, record],
  }));
}

/** Updates the store at once, then storage. */
export function savePackRecord(record: PackRecord): Promise<void> {
  setPackRecord(record);
  return storedPacks.write(record.preserveId, record);
}

/** Does nothing when the download has been cancelled. */
export async function updatePackDownload(
  preserveId: string,
  changes: Partial<PackDownload>,
): Promise<void> {
  const record = getPackRecord(preserveId);
  if (!record?.download) return;
  await savePackRecord({ ...record, download: { ...record.download, ...changes } });
}

/** Also forgets the overview when this was the last pack. */
export async function removePackRecord(preserveId: string): Promise<void> {
  const { records, overview } = usePackStore.getState();
  const remainingRecords = records.filter((record) => record.preserveId !== preserveId);
  const isLastPack = remainingRecords.length === 0;
  usePackStore.setState({ records: remainingRecords, overview: isLastPack ? null : overview });
  await storedPacks.remove(preserveId);
  if (isLastPack) await storedOverview.remove();
}

/** Updates the store at once, so that a deletion during the write removes the overview too. */
export function saveOverview(overview: PackPart): Promise<void> {
  usePackStore.setState({ overview });
  return storedOverview.write(overview);
}
