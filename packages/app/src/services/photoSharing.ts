import { formatPhotoCaption } from "@sassafras/shared/visits/format";
import type { PhotoRef, Visit } from "@sassafras/shared/visits/visit";

import { getAdapters } from "../adapters/registry";
import { showToast } from "./prompts";

/** Opens the system share sheet. Never rejects: it tells the user about a failure. */
export async function sharePhoto(visit: Visit, photo: PhotoRef): Promise<void> {
  const { fileSystem, sharing } = getAdapters();
  try {
    // iOS opens the sheet even for a missing file, with the caption alone.
    if (await fileSystem.exists(photo.localUri)) {
      await sharing.sharePhoto(fileSystem.getUri(photo.localUri), formatPhotoCaption(visit));
    } else {
      showToast("This photo is no longer on your phone");
    }
  } catch {
    showToast("The photo could not be shared. Try again.");
  }
}
