export const DOCUMENT_DIRECTORY_URI = "file:///documents/";

/** Where the file system stand-in keeps its files. Paths are relative to the document directory. */
export interface FileStore {
  listPaths: () => string[];
  /** Undefined when path is not a file. */
  getSize: (path: string) => number | undefined;
  getUri: (path: string) => string;
  read: (path: string) => Promise<Uint8Array | undefined>;
  write: (path: string, bytes: Uint8Array) => Promise<void>;
  remove: (paths: string[]) => Promise<void>;
  /** Reads a file by URI, inside or outside the document directory. Rejects when it is missing. */
  readUri: (uri: string) => Promise<Uint8Array>;
}

/** cacheFiles holds the files outside the document directory, by URI. */
export function createMemoryFileStore(cacheFiles: Map<string, Uint8Array>): FileStore {
  const files = new Map<string, Uint8Array>();
  return {
    listPaths: () => [...files.keys()],
    getSize: (path) => files.get(path)?.length,
    getUri: (path) => DOCUMENT_DIRECTORY_URI + path,
    read: async (path) => files.get(path),
    write: async (path, bytes) => void files.set(path, bytes.slice()),
    remove: async (paths) => paths.forEach((path) => files.delete(path)),
    async readUri(uri) {
      const bytes = uri.startsWith(DOCUMENT_DIRECTORY_URI)
        ? files.get(uri.slice(DOCUMENT_DIRECTORY_URI.length))
        : cacheFiles.get(uri);
      if (!bytes) throw new Error(`No file at uri ${uri}`);
      return bytes;
    },
  };
}
