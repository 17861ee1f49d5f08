import type { FeedEntry } from "@sassafras/shared/api";
import { getReferencedParts } from "@sassafras/shared/packs/packRecord";

import { usePackStore } from "../../stores/packStore";
import { showStorageFailure } from "../prompts";
import { downloadPack } from "./packDownload";
import {
  getPackRecord,
  removePackRecord,
  savePackRecord,
  storedOverview,
  storedPacks,
} from "./packRecords";
import { removeOtherParts } from "./partFiles";

async function runQueueStep(): Promise<void> {
  const { records } = usePackStore.getState();
  const queuedRecord = records.find(({ download }) => download?.state === "queued");
  if (queuedRecord) await downloadPack(queuedRecord);

  // After a failed write, storage still names parts that the store no longer does.
  const { records: storedRecords } = await storedPacks.readAll();
  const storedParts = getReferencedParts(storedRecords, await storedOverview.read());
  const state = usePackStore.getState();
  await removeOtherParts([...storedParts, ...getReferencedParts(state.records, state.overview)]);
}

/** Schedules one download, if any is queued, and a clean-up. Steps never overlap. */
export function scheduleQueueStep(): Promise<void> {
  const queueTail = usePackStore.getState().queueTail.then(runQueueStep).catch(showStorageFailure);
  usePackStore.setState({ queueTail });
  return queueTail;
}

/** Downloads or updates a pack. Resolves when it is installed, has failed or was cancelled. */
export function enqueuePack(entry: FeedEntry, allowsCellular: boolean): Promise<void> {
  const record = getPackRecord(entry.id);
  if (record?.download && record.download.state !== "failed") return Promise.resolve();

  savePackRecord({
    preserveId: entry.id,
    preserveName: entry.name,
    installed: record?.installed ?? null,
    download: {
      state: "queued",
      failure: null,
      allowsCellular,
      parts: record?.download?.parts ?? [],
    },
  }).catch(showStorageFailure);
  return scheduleQueueStep();
}

function abortTransfer(preserveId: string): void {
  const { transfer } = usePackStore.getState();
  if (transfer?.preserveId === preserveId) transfer.abortController.abort();
}

export async function deletePack(preserveId: string): Promise<void> {
  abortTransfer(preserveId);
  await removePackRecord(preserveId).catch(showStorageFailure);
  await scheduleQueueStep();
}

/** Cancelling an update keeps the installed pack. */
export async function cancelPackDownload(preserveId: string): Promise<void> {
  const record = getPackRecord(preserveId);
  if (!record?.installed) return deletePack(preserveId);

  abortTransfer(preserveId);
  await savePackRecord({ ...record, download: null }).catch(showStorageFailure);
  await scheduleQueueStep();
}
