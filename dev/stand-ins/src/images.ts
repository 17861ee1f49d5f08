import type {
  ImageFile,
  ImagePickerAdapter,
  ImagePickerResult,
  ImageProcessorAdapter,
  PickedImage,
} from "@sassafras/app/src/adapters/types";
import { strToU8 } from "fflate";

import type { DeviceStore } from "./deviceState";

export type ImageChooser = (selectionLimit: number) => Promise<PickedImage[]>;

export function createImagePickerStandIn(
  device: DeviceStore,
  chooseImages: ImageChooser,
): ImagePickerAdapter {
  async function pickImages(isPermitted: boolean, limit: number): Promise<ImagePickerResult> {
    if (limit < 1) throw new RangeError(`selectionLimit must be at least 1, received ${limit}`);
    if (!isPermitted) return { status: "denied" };
    const images = (await chooseImages(limit)).slice(0, limit);
    return images.length > 0 ? { status: "picked", images } : { status: "cancelled" };
  }

  return {
    takePhoto: () => pickImages(device.getState().hasCameraPermission, 1),
    pickFromLibrary: (limit) => pickImages(device.getState().hasPhotoLibraryPermission, limit),
    async getPendingImages() {
      const { pendingImages } = device.getState();
      device.setState({ pendingImages: [] });
      return pendingImages;
    },
  };
}

export function getScaledSize(image: ImageFile, maxDimension: number): Omit<ImageFile, "uri"> {
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  return { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
}

/** Writes a placeholder file to cacheFiles, since Jest decodes no images. */
export function createMemoryImageProcessor(
  cacheFiles: Map<string, Uint8Array>,
): ImageProcessorAdapter {
  let outputCount = 0;
  return {
    async encodeJpeg(image, maxDimension) {
      outputCount += 1;
      const uri = `file:///cache/encoded-${outputCount}.jpg`;
      cacheFiles.set(uri, strToU8(`JPEG of ${image.uri}`));
      return { uri, ...getScaledSize(image, maxDimension) };
    },
  };
}
