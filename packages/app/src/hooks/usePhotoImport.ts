import { formatCount } from "@sassafras/shared/units/format";
import type { PhotoRef } from "@sassafras/shared/visits/visit";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { getAdapters } from "../adapters/registry";
import type { ImagePickerResult, PickedImage } from "../adapters/types";
import { offerSettings } from "../services/links";
import { deletePhoto, importPhoto } from "../services/visitPhotos";

export type PhotoSource = "camera" | "library";

const PERMISSION_PROMPTS = {
  camera: {
    title: "Allow camera access",
    message: "To take photos for your visits, allow the camera in Settings.",
  },
  library: {
    title: "Allow photo access",
    message: "To add photos to your visits, allow access to your photos in Settings.",
  },
};

interface PhotoImportOptions {
  visitId: string;
  /** How many more photos the visit can take. */
  remainingCount: number;
  /** Imports what the user picked just before Android stopped the app. */
  shouldRecoverPending: boolean;
  onBeforePick: () => Promise<void>;
  onImport: (photo: PhotoRef) => void;
}

export interface PhotoImport {
  pickPhotos: (source: PhotoSource) => Promise<void>;
  /** Picked images that are not yet stored. */
  importingCount: number;
  error: string | undefined;
}

export function usePhotoImport(options: PhotoImportOptions): PhotoImport {
  const { visitId, remainingCount, shouldRecoverPending, onBeforePick, onImport } = options;
  const [importingCount, setImportingCount] = useState(0);
  const [error, setError] = useState<string>();
  const isMountedRef = useRef(false);

  /** One image at a time, because each takes about 50 MB of memory while it is decoded. */
  async function importImages(images: PickedImage[]): Promise<void> {
    // Some Android pickers ignore the selection limit.
    const acceptedImages = images.slice(0, remainingCount);
    let failureCount = 0;
    setImportingCount(acceptedImages.length);
    for (const image of acceptedImages) {
      const photo = await importPhoto(visitId, image).catch(() => null);
      if (!isMountedRef.current) return photo ? deletePhoto(photo) : undefined;
      if (photo) onImport(photo);
      else failureCount += 1;
      setImportingCount((count) => count - 1);
    }
    if (failureCount > 0) {
      setError(
        `${formatCount(failureCount, "photo")} could not be added. The file may be damaged, or this phone may be full.`,
      );
    } else if (images.length > remainingCount) {
      setError(`There was room for only ${formatCount(remainingCount, "more photo")}.`);
    }
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    setError(undefined);
    try {
      await onBeforePick();
      const result = await openPicker(source, remainingCount);
      if (result.status === "picked") await importImages(result.images);
      if (result.status === "denied") await offerSettings(PERMISSION_PROMPTS[source]);
    } catch {
      setError(`The ${source === "camera" ? "camera" : "photo library"} could not be opened.`);
    }
  }

  const recoverPendingImages = useEffectEvent(() => {
    if (!shouldRecoverPending) return;
    getAdapters()
      .imagePicker.getPendingImages()
      .then(importImages, () => setError("The last photo could not be added."));
  });

  useEffect(() => {
    isMountedRef.current = true;
    recoverPendingImages();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return { pickPhotos, importingCount, error };
}

function openPicker(source: PhotoSource, selectionLimit: number): Promise<ImagePickerResult> {
  const { imagePicker } = getAdapters();
  return source === "camera"
    ? imagePicker.takePhoto()
    : imagePicker.pickFromLibrary(selectionLimit);
}
