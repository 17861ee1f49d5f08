import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { ImageProcessorAdapter } from "../types";

const JPEG_QUALITY = 0.85;

export const imageProcessor: ImageProcessorAdapter = {
  async encodeJpeg(image, maxDimension) {
    const context = ImageManipulator.manipulate(image.uri);
    try {
      if (Math.max(image.width, image.height) > maxDimension) {
        // With one side given, the library keeps the aspect ratio.
        context.resize(
          image.width >= image.height ? { width: maxDimension } : { height: maxDimension },
        );
      }
      const bitmap = await context.renderAsync();
      const { uri, width, height } = await bitmap
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => bitmap.release());
      return { uri, width, height };
    } finally {
      // A decoded photo takes about 50 MB, which must not wait for garbage collection.
      context.release();
    }
  },
};
