import type { PhotoRef } from "@sassafras/shared/visits/visit";
import { randomUUID } from "expo-crypto";

import { getAdapters } from "../adapters/registry";
import type { PickedImage } from "../adapters/types";

/** Holds one directory for each visit, named by the visit's id. */
const PHOTOS_DIRECTORY = "visits";
const PHOTO_MAX_PIXELS = 2560;
const THUMBNAIL_MAX_PIXELS = 640;

export function getThumbnailPath(photo: PhotoRef): string {
  return photo.localUri.replace(/\.jpg$/, "-thumbnail.jpg");
}

/** Stores image and its thumbnail in the directory of visitId. Re-encoding drops all metadata. */
export async function importPhoto(visitId: string, image: PickedImage): Promise<PhotoRef> {
  const { fileSystem, imageProcessor } = getAdapters();
  const fullSize = await imageProcessor.encodeJpeg(image, PHOTO_MAX_PIXELS);
  const thumbnail = await imageProcessor.encodeJpeg(fullSize, THUMBNAIL_MAX_PIXELS);
  const photo: PhotoRef = {
    localUri: `${getVisitDirectory(visitId)}/${randomUUID()}.jpg`,
    width: fullSize.width,
    height: fullSize.height,
    takenAt: image.takenAt ?? new Date().toISOString(),
  };
  try {
    await fileSystem.importFile(fullSize.uri, photo.localUri);
    await fileSystem.importFile(thumbnail.uri, getThumbnailPath(photo));
  } catch (error) {
    await deletePhoto(photo);
    throw error;
  }
  return photo;
}

export function deletePhoto(photo: PhotoRef): Promise<void> {
  return removePaths(getPhotoPaths(photo));
}

/** Deletes every file of visitId that does not belong to keptPhotos. */
export async function prunePhotos(visitId: string, keptPhotos: PhotoRef[]): Promise<void> {
  const directory = getVisitDirectory(visitId);
  if (keptPhotos.length === 0) return removePaths([directory]);
  return pruneDirectory(directory, keptPhotos.flatMap(getPhotoPaths));
}

/** Deletes the directories that an interrupted deletion left behind. */
export function pruneVisitDirectories(keptVisitIds: string[]): Promise<void> {
  return pruneDirectory(PHOTOS_DIRECTORY, keptVisitIds.map(getVisitDirectory));
}

function getVisitDirectory(visitId: string): string {
  return `${PHOTOS_DIRECTORY}/${visitId}`;
}

function getPhotoPaths(photo: PhotoRef): string[] {
  return [photo.localUri, getThumbnailPath(photo)];
}

async function pruneDirectory(directory: string, keptPaths: string[]): Promise<void> {
  const keptPathSet = new Set(keptPaths);
  const names = await getAdapters()
    .fileSystem.listDirectory(directory)
    .catch(() => []);
  const paths = names.map((name) => `${directory}/${name}`);
  await removePaths(paths.filter((path) => !keptPathSet.has(path)));
}

/** Never rejects: a file that remains only takes space, and the next pruning tries it again. */
async function removePaths(paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => getAdapters().fileSystem.remove(path)));
}
