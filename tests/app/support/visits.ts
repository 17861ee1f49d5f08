import type { PickedImage } from "@sassafras/app/src/adapters/types";
import { importPhoto } from "@sassafras/app/src/services/visitPhotos";
import { saveVisit } from "@sassafras/app/src/services/visits";
import type { DeviceSettings } from "@sassafras/stand-ins/deviceState";
import type { VisitFields } from "@sassafras/shared/visits/visit";

import { createBundle } from "./bundles";
import { createPhone, type Phone } from "./phone";

export const oakHill = createBundle("Oak Hill");

export function createImages(count: number): PickedImage[] {
  return Array.from({ length: count }, (_, index) => ({
    uri: `file:///cache/picker/${index}.heic`,
    width: 4032,
    height: 3024,
    takenAt: null,
  }));
}

/** A running phone with the preserves Oak Hill and Pine Run, whose picker returns two images. */
export async function createVisitPhone(settings: Partial<DeviceSettings> = {}) {
  const bundles = [oakHill, createBundle("Pine Run")];
  const phone = await createPhone({ bundles }, { pickerImages: createImages(2), ...settings });
  await phone.launch();
  return phone;
}

export async function storeVisit(
  visitId: string,
  photoCount = 0,
  changes: Partial<VisitFields> = {},
) {
  await saveVisit(visitId, {
    date: "2026-03-01",
    preserveId: "oak-hill",
    preserveName: "Oak Hill",
    trails: [],
    note: "",
    photos: await Promise.all(createImages(photoCount).map((image) => importPhoto(visitId, image))),
    walk: null,
    ...changes,
  });
}

export function listPhotoFiles(phone: Phone) {
  return phone.controls.listFiles().filter((path) => path.startsWith("visits/"));
}
