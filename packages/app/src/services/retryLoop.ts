import { AppState } from "react-native";

import type { Unsubscribe } from "../adapters/types";
import { isOnline, useNetworkStore } from "../stores/networkStore";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface RetryLoop {
  /** Runs the task now, or again after a run in progress. Resolves when that run has ended. */
  run: () => Promise<void>;
  stop: () => void;
}

/**
 * Runs task at once, on reconnect and on return to the foreground, and never twice at a time. After
 * a run that rejects, it retries with exponential backoff while the phone reports a connection.
 */
export function startRetryLoop(task: () => Promise<void>): RetryLoop {
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;

  async function runTask(): Promise<void> {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) return;
    try {
      await task();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch {
      if (isStopped || !isOnline()) return;
      retryTimer = setTimeout(queueRun, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function queueRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runTask);
    }
    return lastRun;
  }

  function restartBackoff(): void {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    void queueRun();
  }

  const unsubscribeFromNetwork = useNetworkStore.subscribe((state, previousState) => {
    if (state.connectionType !== previousState.connectionType && isOnline()) restartBackoff();
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") restartBackoff();
  });
  void queueRun();

  return {
    run: queueRun,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    },
  };
}

/** A retry loop for a module to hold: run does nothing unless the loop is started. */
export function createRetryLoop(task: () => Promise<void>): {
  start: () => Unsubscribe;
  run: () => Promise<void>;
} {
  let activeLoop: RetryLoop | null = null;
  return {
    start: () => {
      activeLoop = startRetryLoop(task);
      return activeLoop.stop;
    },
    run: async () => activeLoop?.run(),
  };
}
