import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileSystemAdapter } from "../types";

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getUri(path: string): string {
  return Paths.join(Paths.document, path);
}

/** Creates the parent directories of file, which no write operation does by itself. */
export function prepareFile(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileSystem: FileSystemAdapter = {
  getUri,
  exists: async (path) => Paths.info(getUri(path)).exists,
  readText: async (path) => getFile(path).text(),
  readBytes: async (path) => getFile(path).bytes(),
  writeFile: async (path, content) => prepareFile(getFile(path)).write(content),
  getAvailableBytes: async () => Paths.availableDiskSpace,

  // On iOS, File.write with append raises an Objective-C exception on a full disk, which ends the
  // app. A handle reports the same failure as an error.
  async appendText(path, text) {
    const file = getFile(path);
    if (!file.exists) prepareFile(file).create();
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  },

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async getMd5(path) {
    const { md5 } = getFile(path);
    if (!md5) throw new Error(`No readable file at path ${path}`);
    return md5;
  },

  async moveFile(sourcePath, destinationPath) {
    await getFile(sourcePath).move(prepareFile(getFile(destinationPath)));
  },

  async importFile(sourceUri, destinationPath) {
    await new File(sourceUri).move(prepareFile(getFile(destinationPath)));
  },

  async remove(path) {
    const { exists, isDirectory } = Paths.info(getUri(path));
    if (exists) (isDirectory ? new Directory(Paths.document, path) : getFile(path)).delete();
  },

  async download(url, path, { signal, onProgress }) {
    await File.downloadFileAsync(url, prepareFile(getFile(path)), {
      // Replaces the partial file that a failed download leaves on Android.
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },
};
