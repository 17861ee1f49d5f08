import type { ImageProcessorAdapter, PickedImage } from "@sassafras/app/src/adapters/types";
import { getScaledSize } from "@sassafras/stand-ins/images";

export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

async function toPickedImage(file: File): Promise<PickedImage> {
  const uri = URL.createObjectURL(file);
  // As on a phone, a file that cannot be decoded fails later, when the app encodes it.
  const image = await loadImage(uri).catch(() => null);
  return { uri, width: image?.naturalWidth ?? 1, height: image?.naturalHeight ?? 1, takenAt: null };
}

/** Opens the browser's file dialog, for both the camera and the library. */
export async function chooseImageFiles(selectionLimit: number): Promise<PickedImage[]> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  input.multiple = selectionLimit > 1;
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  return Promise.all([...(input.files ?? [])].map(toPickedImage));
}

export const canvasImageProcessor: ImageProcessorAdapter = {
  async encodeJpeg(image, maxDimension) {
    const { width, height } = getScaledSize(image, maxDimension);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d")?.drawImage(await loadImage(image.uri), 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 });
    return { uri: URL.createObjectURL(blob), width, height };
  },
};
