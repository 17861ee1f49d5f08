import type { FileSystemAdapter } from "@sassafras/app/src/adapters/types";
import axios from "axios";
import { strFromU8, strToU8 } from "fflate";
import SparkMd5 from "spark-md5";

import type { DeviceStore } from "./deviceState";
import type { FileStore } from "./fileStore";

function getDirectoryPrefix(path: string): string {
  return path === "" || path.endsWith("/") ? path : `${path}/`;
}

export function createFileSystemStandIn(device: DeviceStore, files: FileStore): FileSystemAdapter {
  function isFile(path: string): boolean {
    return files.getSize(path) !== undefined;
  }

  function listDescendants(path: string): string[] {
    const prefix = getDirectoryPrefix(path);
    return files.listPaths().filter((filePath) => filePath.startsWith(prefix));
  }

  function assertAbsent(path: string): void {
    if (isFile(path)) throw new Error(`destinationPath ${path} already exists`);
  }

  function addAvailableBytes(byteCount: number): void {
    device.setState((state) => ({ availableBytes: state.availableBytes + byteCount }));
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = await files.read(path);
    if (!bytes) throw new Error(`No file at path ${path}`);
    return bytes;
  }

  async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
    const bytes = typeof content === "string" ? strToU8(content) : content;
    const addedBytes = bytes.length - (files.getSize(path) ?? 0);
    if (addedBytes > device.getState().availableBytes) {
      throw new Error(`ENOSPC (No space left on device) while writing path ${path}`);
    }
    addAvailableBytes(-addedBytes);
    await files.write(path, bytes);
  }

  return {
    getUri: files.getUri,
    readBytes,
    writeFile,
    exists: async (path) => isFile(path) || listDescendants(path).length > 0,
    readText: async (path) => strFromU8(await readBytes(path)),
    getMd5: async (path) => SparkMd5.ArrayBuffer.hash((await readBytes(path)).slice().buffer),
    getAvailableBytes: async () => device.getState().availableBytes,

    async listDirectory(path) {
      const prefixLength = getDirectoryPrefix(path).length;
      const names = listDescendants(path).map((filePath) =>
        filePath.slice(prefixLength).replace(/\/.*/, ""),
      );
      return [...new Set(names)];
    },

    async appendText(path, text) {
      const existingBytes = await files.read(path);
      await writeFile(path, (existingBytes ? strFromU8(existingBytes) : "") + text);
    },

    async moveFile(sourcePath, destinationPath) {
      assertAbsent(destinationPath);
      await files.write(destinationPath, await readBytes(sourcePath));
      await files.remove([sourcePath]);
    },

    async importFile(sourceUri, destinationPath) {
      assertAbsent(destinationPath);
      await writeFile(destinationPath, await files.readUri(sourceUri));
    },

    async remove(path) {
      const paths = isFile(path) ? [path] : listDescendants(path);
      addAvailableBytes(paths.reduce((sum, filePath) => sum + (files.getSize(filePath) ?? 0), 0));
      await files.remove(paths);
    },

    async download(url, path, { signal, onProgress }) {
      // Android leaves a partial file behind when a download fails.
      await writeFile(path, "");
      if (device.getState().connectionType === "none") {
        throw new Error(`No connection to download url ${url}`);
      }
      const response = await axios.get<ArrayBuffer>(url, {
        signal,
        responseType: "arraybuffer",
        onDownloadProgress: (event) => onProgress(event.loaded),
      });
      await writeFile(path, new Uint8Array(response.data));
    },
  };
}
