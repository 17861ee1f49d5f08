import type { PackFailure } from "@sassafras/shared/packs/packRecord";
import { formatBytes } from "@sassafras/shared/units/format";

import type { PackTransfer } from "../../stores/packStore";

export const PACK_FAILURE_MESSAGES: Record<PackFailure, string> = {
  connection: "The connection dropped",
  wifi_lost: "Wi-Fi was lost",
  storage: "Not enough space on this phone",
  interrupted: "The download was interrupted",
  missing_files: "Its files are missing",
};

export function getTransferProgress(transfer: PackTransfer | null): number {
  return transfer?.totalBytes ? transfer.receivedBytes / transfer.totalBytes : 0;
}

export function formatTransfer(transfer: PackTransfer | null): string {
  if (!transfer) return "Waiting to download";
  if (transfer.totalBytes === 0) return "Starting download";
  return `${formatBytes(transfer.receivedBytes)} of ${formatBytes(transfer.totalBytes)}`;
}
