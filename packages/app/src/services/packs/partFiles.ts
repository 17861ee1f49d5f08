// Parts are stored by hash, so a new version of a pack never touches the files of the installed
// one, and unchanged parts are shared. A tile archive is stored unpacked.
import { getAbsoluteUrl, type PackPart } from "@sassafras/shared/api";
import { unzipSync } from "fflate";

import { getAdapters } from "../../adapters/registry";
import type { DownloadOptions } from "../../adapters/types";

const PACK_DIRECTORY = "packs";
const PARTIAL_DOWNLOAD_PATH = `${PACK_DIRECTORY}/download.partial`;
const FILE_EXTENSIONS: Record<PackPart["kind"], string> = {
  bundle: ".json",
  photo: ".jpg",
  tiles: "",
};
const TILE_ENTRY_PATTERN = /^(\d+\/\d+\/\d+)\.png$/;
/** Writing blocks JavaScript, so the screen gets a turn after each batch. */
const TILE_BATCH_SIZE = 8;

function getPartName(part: PackPart): string {
  return `${part.hash}${FILE_EXTENSIONS[part.kind]}`;
}

/** The file of a bundle or photo, or the directory of a tile archive. */
export function getPartPath(part: PackPart): string {
  return `${PACK_DIRECTORY}/${getPartName(part)}`;
}

/** The file that is written last, and so exists only when the part is whole. */
function getCompletionPath(part: PackPart): string {
  return part.kind === "tiles" ? `${getPartPath(part)}/complete` : getPartPath(part);
}

export async function findMissingParts(parts: readonly PackPart[]): Promise<PackPart[]> {
  const { fileSystem } = getAdapters();
  const presence = await Promise.all(
    parts.map((part) => fileSystem.exists(getCompletionPath(part))),
  );
  return parts.filter((_, index) => !presence[index]);
}

async function unpackTiles(part: PackPart, signal: AbortSignal): Promise<void> {
  const { fileSystem } = getAdapters();
  const entries = Object.entries(unzipSync(await fileSystem.readBytes(PARTIAL_DOWNLOAD_PATH)));
  for (const [index, [entryName, content]] of entries.entries()) {
    if (index % TILE_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) throw new Error(`unpacking ${part.url} was aborted`);
    // react-native-maps reads {z}/{x}/{y} without an extension.
    const tilePath = TILE_ENTRY_PATTERN.exec(entryName)?.[1];
    if (tilePath) await fileSystem.writeFile(`${getPartPath(part)}/${tilePath}`, content);
  }
  await fileSystem.writeFile(getCompletionPath(part), "");
}

/** Downloads part, verifies its digest and stores it. */
export async function downloadPart(part: PackPart, options: DownloadOptions): Promise<void> {
  const { fileSystem } = getAdapters();
  try {
    await fileSystem.download(getAbsoluteUrl(part.url), PARTIAL_DOWNLOAD_PATH, options);
    const md5 = await fileSystem.getMd5(PARTIAL_DOWNLOAD_PATH);
    if (md5 !== part.md5) throw new Error(`${part.url} has MD5 ${md5}, expected ${part.md5}`);

    if (part.kind === "tiles") await unpackTiles(part, options.signal);
    else await fileSystem.moveFile(PARTIAL_DOWNLOAD_PATH, getPartPath(part));
  } finally {
    await fileSystem.remove(PARTIAL_DOWNLOAD_PATH);
  }
}

/** Removes every pack file that belongs to none of keptParts. Must not run during a download. */
export async function removeOtherParts(keptParts: readonly PackPart[]): Promise<void> {
  const { fileSystem } = getAdapters();
  const keptNames = new Set(keptParts.map(getPartName));
  for (const name of await fileSystem.listDirectory(PACK_DIRECTORY)) {
    if (keptNames.has(name)) continue;
    // A tile directory that is only partly removed must not look whole.
    if (!name.includes(".")) await fileSystem.remove(`${PACK_DIRECTORY}/${name}/complete`);
    await fileSystem.remove(`${PACK_DIRECTORY}/${name}`);
  }
}
