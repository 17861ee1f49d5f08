// What the pack buttons do: each asks the user what it must, then hands over to the queue.
import type { FeedEntry } from "@sassafras/shared/api";
import type { PackRecord } from "@sassafras/shared/packs/packRecord";
import { formatBytes } from "@sassafras/shared/units/format";

import { useFeedStore } from "../../stores/feedStore";
import { useNetworkStore } from "../../stores/networkStore";
import { usePackStore } from "../../stores/packStore";
import { confirm, showToast } from "../prompts";
import { deletePack, enqueuePack } from "./packQueue";

/** The most that entries can cost: their packs, and the overview unless it is installed. */
export function getDownloadBytes(entries: readonly FeedEntry[]): number {
  const overview = useFeedStore.getState().index?.data.overview;
  const needsOverview = overview && overview.hash !== usePackStore.getState().overview?.hash;
  const packBytes = entries.reduce((total, entry) => total + entry.packBytes, 0);
  return packBytes + (needsOverview ? overview.bytes : 0);
}

export async function requestPacks(entries: readonly FeedEntry[]): Promise<void> {
  const { connectionType } = useNetworkStore.getState();
  if (connectionType === "none") {
    showToast("Connect to the internet to download.");
    return;
  }

  const isCellular = connectionType === "cellular";
  if (isCellular) {
    const isConfirmed = await confirm({
      title: "Download on cellular?",
      message: `You are not on Wi-Fi. This uses up to ${formatBytes(getDownloadBytes(entries))} of your data plan.`,
      confirmLabel: "Use cellular data",
      cancelLabel: "Not now",
    });
    if (!isConfirmed) return;
  }
  await Promise.all(entries.map((entry) => enqueuePack(entry, isCellular)));
}

export async function requestPackDeletion({ preserveId, preserveName }: PackRecord): Promise<void> {
  const isConfirmed = await confirm({
    title: "Delete this offline pack?",
    message: `The base map and photos of ${preserveName} will need a connection again. Your visits and favorites stay.`,
    confirmLabel: "Delete pack",
    isDestructive: true,
  });
  if (isConfirmed) await deletePack(preserveId);
}
