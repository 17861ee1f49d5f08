import {
  fetchIfChanged,
  getFeedIndex,
  getNotices,
  getOrganization,
  getPreserveBundle,
  type FeedEntry,
  type FeedIndex,
  type PreserveBundle,
} from "@sassafras/shared/api";

import type { Unsubscribe } from "../../adapters/types";
import { selectBundle, useFeedStore } from "../../stores/feedStore";
import { isOnline } from "../../stores/networkStore";
import { createRetryLoop } from "../retryLoop";
import { readStoredFeed, writeStoredFeed } from "./feedStorage";

const BUNDLE_BATCH_SIZE = 8;
const SLOW_RESPONSE_MS = 3000;

const nameCollator = new Intl.Collator("en-US", { sensitivity: "base", numeric: true });

/** Adds bundles to the store, each in place of its preserve's previous version. */
export function addBundles(newBundles: readonly PreserveBundle[]): void {
  if (newBundles.length === 0) return;
  useFeedStore.setState(({ bundles }) => {
    const bundlesById = new Map(
      [...bundles, ...newBundles].map((bundle) => [bundle.preserve.id, bundle]),
    );
    return {
      bundles: [...bundlesById.values()].sort((first, second) =>
        nameCollator.compare(first.preserve.name, second.preserve.name),
      ),
    };
  });
}

function removeUnlistedBundles(index: FeedIndex): void {
  const listedIds = new Set(index.preserves.map(({ id }) => id));
  const { bundles } = useFeedStore.getState();
  const listedBundles = bundles.filter(({ preserve }) => listedIds.has(preserve.id));
  if (listedBundles.length < bundles.length) useFeedStore.setState({ bundles: listedBundles });
}

async function fetchIndex(): Promise<FeedIndex> {
  const slowTimer = setTimeout(
    () => useFeedStore.setState({ isServerResponsive: false }),
    SLOW_RESPONSE_MS,
  );
  try {
    const index = await fetchIfChanged(getFeedIndex, useFeedStore.getState().index);
    useFeedStore.setState({ index, isServerResponsive: true });
    return index.data;
  } catch (error) {
    useFeedStore.setState({ isServerResponsive: false });
    throw error;
  } finally {
    clearTimeout(slowTimer);
  }
}

async function fetchBundle({ id, contentVersion }: FeedEntry): Promise<PreserveBundle> {
  const { data: bundle } = await getPreserveBundle({ path: { id } });
  // A release that went live after the index was read. The retry reads the new index.
  if (bundle.preserve.id !== id || bundle.preserve.contentVersion !== contentVersion) {
    throw new Error(`bundle ${id} does not match contentVersion ${contentVersion} of the index`);
  }
  return bundle;
}

async function synchronizeBundles(): Promise<void> {
  const index = await fetchIndex();
  removeUnlistedBundles(index);
  const changedEntries = index.preserves.filter(
    ({ id, contentVersion }) =>
      selectBundle(useFeedStore.getState(), id)?.preserve.contentVersion !== contentVersion,
  );

  const bundles: PreserveBundle[] = [];
  for (let start = 0; start < changedEntries.length; start += BUNDLE_BATCH_SIZE) {
    const batch = changedEntries.slice(start, start + BUNDLE_BATCH_SIZE);
    for (const result of await Promise.allSettled(batch.map(fetchBundle))) {
      if (result.status === "fulfilled") bundles.push(result.value);
    }
  }
  addBundles(bundles);
  if (bundles.length < changedEntries.length) {
    throw new Error(`fetched ${bundles.length} of ${changedEntries.length} changed bundles`);
  }
}

async function synchronizeOrganization(): Promise<void> {
  const organization = await fetchIfChanged(getOrganization, useFeedStore.getState().organization);
  useFeedStore.setState({ organization });
}

async function synchronizeNotices(): Promise<void> {
  const notices = await fetchIfChanged(getNotices, useFeedStore.getState().notices);
  useFeedStore.setState({ notices, noticesCheckedAt: new Date().toISOString() });
}

async function synchronizeOnce(): Promise<void> {
  if (!isOnline()) {
    useFeedStore.setState({ hasSynchronizationFailed: true });
    return;
  }
  const results = await Promise.allSettled([
    synchronizeBundles(),
    synchronizeOrganization(),
    synchronizeNotices(),
  ]);
  const failure = results.find((result) => result.status === "rejected");
  useFeedStore.setState({ hasSynchronizationFailed: failure !== undefined });
  // Without an index, the write would erase a stored feed that this launch failed to read.
  if (useFeedStore.getState().index) await writeStoredFeed(useFeedStore.getState());
  if (failure) throw failure.reason;
}

const feedLoop = createRetryLoop(synchronizeOnce);

/** Refreshes the feed. Never rejects: a failure keeps the last good content and is retried. */
export function synchronizeFeed(): Promise<void> {
  return feedLoop.run();
}

export async function loadFeed(): Promise<void> {
  const storedFeed = await readStoredFeed();
  if (storedFeed) useFeedStore.setState(storedFeed);
}

export function startFeedSynchronization(): Unsubscribe {
  return feedLoop.start();
}
