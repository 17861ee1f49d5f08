import { DOCUMENT_DIRECTORY_URI, type FileStore } from "@sassafras/stand-ins/fileStore";
import type { EntryStore } from "@sassafras/stand-ins/keyValueStorage";
import { delMany, entries, set } from "idb-keyval";

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Files in IndexedDB. An existing file's URI is an object URL, so that images can load it. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const blobs = new Map(await entries<string, Blob>());
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(path: string): void {
    const url = objectUrls.get(path);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(path);
  }

  return {
    listPaths: () => [...blobs.keys()],
    getSize: (path) => blobs.get(path)?.size,

    getUri(path) {
      const blob = blobs.get(path);
      if (!blob) return DOCUMENT_DIRECTORY_URI + path;
      const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, url);
      return url;
    },

    async read(path) {
      const blob = blobs.get(path);
      return blob && readBlob(blob);
    },

    async write(path, bytes) {
      const blob = new Blob([bytes.slice()]);
      revokeObjectUrl(path);
      blobs.set(path, blob);
      await set(path, blob);
    },

    async remove(paths) {
      for (const path of paths) {
        revokeObjectUrl(path);
        blobs.delete(path);
      }
      await delMany(paths);
    },

    readUri: async (uri) => readBlob(await (await fetch(uri)).blob()),
  };
}

/** Entries in localStorage, each under `<namespace>:<key>`. */
export function createBrowserEntryStore(namespace: string): EntryStore {
  const prefix = `${namespace}:`;
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
