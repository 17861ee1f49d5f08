import { getPackManifest, type PackManifest, type PackPart } from "@sassafras/shared/api";
import {
  getRequiredBytes,
  getTotalBytes,
  getUniqueParts,
  type PackFailure,
  type PackRecord,
} from "@sassafras/shared/packs/packRecord";

import { getAdapters } from "../../adapters/registry";
import { useFeedStore } from "../../stores/feedStore";
import { useNetworkStore } from "../../stores/networkStore";
import { usePackStore, type PackTransfer } from "../../stores/packStore";
import {
  getPackRecord,
  saveOverview,
  savePackRecord,
  setPackRecord,
  updatePackDownload,
} from "./packRecords";
import { downloadPart, findMissingParts } from "./partFiles";

/** With one bar of signal a download hangs rather than fails. */
const STALL_TIMEOUT_MS = 30_000;

/** Why the present connection rules out the download of record, if it does. */
function getConnectionFailure(record: PackRecord): PackFailure | null {
  const { connectionType } = useNetworkStore.getState();
  if (connectionType === "none") return "connection";
  return connectionType === "cellular" && !record.download?.allowsCellular ? "wifi_lost" : null;
}

async function hasFreeSpace(parts: readonly PackPart[]): Promise<boolean> {
  const requiredBytes = getRequiredBytes(await findMissingParts(parts));
  return (await getAdapters().fileSystem.getAvailableBytes()) >= requiredBytes;
}

async function downloadParts(parts: readonly PackPart[], transfer: PackTransfer): Promise<void> {
  const { abortController } = transfer;
  const totalBytes = getTotalBytes(parts);
  let finishedBytes = 0;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function reportProgress(part: PackPart, partBytes: number): void {
    clearTimeout(stallTimer);
    // Unpacking follows the last byte and can take long on a slow phone.
    if (partBytes < part.bytes) {
      stallTimer = setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
    }
    const receivedBytes = finishedBytes + Math.min(partBytes, part.bytes);
    usePackStore.setState({ transfer: { ...transfer, receivedBytes, totalBytes } });
  }

  try {
    for (const part of parts) {
      if (abortController.signal.aborted) throw new Error(`download of ${part.url} was aborted`);
      reportProgress(part, 0);
      await downloadPart(part, {
        signal: abortController.signal,
        onProgress: (partBytes) => reportProgress(part, partBytes),
      });
      finishedBytes += part.bytes;
    }
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Switches record to the downloaded parts. A failed write leaves record as it was. */
async function installPack(
  record: PackRecord,
  { contentVersion, parts }: PackManifest,
  overview: PackPart | null,
): Promise<PackFailure | null> {
  const installed = { contentVersion, parts, downloadedAt: new Date().toISOString() };
  const installedRecord = { ...record, installed, download: null };
  try {
    await Promise.all([overview && saveOverview(overview), savePackRecord(installedRecord)]);
    return null;
  } catch {
    if (getPackRecord(record.preserveId) === installedRecord) setPackRecord(record);
    return "storage";
  }
}

/** Returns why the download failed, or null when the pack is installed or was cancelled. */
async function runDownload(transfer: PackTransfer): Promise<PackFailure | null> {
  const { preserveId, abortController } = transfer;
  const { signal } = abortController;
  const { data: manifest } = await getPackManifest({ path: { id: preserveId }, signal });
  const overview = useFeedStore.getState().index?.data.overview ?? null;
  const parts = getUniqueParts(overview ? [...manifest.parts, overview] : manifest.parts);
  if (!(await hasFreeSpace(parts))) return "storage";

  try {
    await updatePackDownload(preserveId, { parts });
  } catch {
    return "storage";
  }
  try {
    await downloadParts(await findMissingParts(parts), transfer);
  } catch (error) {
    if (!(await hasFreeSpace(parts))) return "storage";
    throw error;
  }

  const record = getPackRecord(preserveId);
  if (record?.download?.state !== "downloading") return null;
  return installPack(record, manifest, overview);
}

/** Downloads and installs the pack of a queued record, or marks it failed. */
export async function downloadPack(record: PackRecord): Promise<void> {
  const { preserveId } = record;
  const abortController = new AbortController();
  const transfer = { preserveId, receivedBytes: 0, totalBytes: 0, abortController };
  usePackStore.setState({ transfer });
  const unsubscribe = useNetworkStore.subscribe(() => {
    if (getConnectionFailure(record)) abortController.abort();
  });

  let failure: PackFailure | null = "storage";
  try {
    await updatePackDownload(preserveId, { state: "downloading" });
    failure =
      getConnectionFailure(record) ??
      (await runDownload(transfer).catch(() => getConnectionFailure(record) ?? "connection"));
  } finally {
    unsubscribe();
    usePackStore.setState({ transfer: null });
    // A record in any other state was cancelled, and perhaps requested again, in the meantime.
    if (failure && getPackRecord(preserveId)?.download?.state === "downloading") {
      await updatePackDownload(preserveId, { state: "failed", failure });
    }
  }
}
