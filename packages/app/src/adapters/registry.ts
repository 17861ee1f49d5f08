import type { Adapters } from "./types";

let registeredAdapters: Adapters | null = null;

export function registerAdapters(adapters: Adapters): void {
  registeredAdapters = adapters;
}

/** The adapters that the entry point passed to AppRoot. */
export function getAdapters(): Adapters {
  if (!registeredAdapters) throw new Error("getAdapters was called before registerAdapters");
  return registeredAdapters;
}
