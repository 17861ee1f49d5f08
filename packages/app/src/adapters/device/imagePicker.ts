import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import * as ImagePicker from "expo-image-picker";

import type { ImagePickerAdapter, ImagePickerResult, PickedImage } from "../types";

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], exif: true };

/** EXIF writes "2027:03:01 09:30:00". Without an offset, it is read in the phone's time zone. */
function getTakenAt({ exif }: ImagePicker.ImagePickerAsset): string | null {
  const dateTime = String(exif?.DateTimeOriginal).replace(/^(\d+):(\d+):(\d+) /, "$1-$2-$3T");
  const date = parseISO(dateTime + (exif?.OffsetTimeOriginal ?? ""));
  return isValid(date) ? date.toISOString() : null;
}

function toPickedImage(asset: ImagePicker.ImagePickerAsset): PickedImage {
  return { uri: asset.uri, width: asset.width, height: asset.height, takenAt: getTakenAt(asset) };
}

function toResult(result: ImagePicker.ImagePickerResult, limit: number): ImagePickerResult {
  if (result.canceled) return { status: "cancelled" };
  // Android's fallback document picker does not enforce selectionLimit.
  return { status: "picked", images: result.assets.slice(0, limit).map(toPickedImage) };
}

export const imagePicker: ImagePickerAdapter = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: "denied" };
    return toResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS), 1);
  },

  // The system's picker needs no permission on either platform.
  async pickFromLibrary(selectionLimit) {
    // The library takes 0 to mean unlimited.
    if (selectionLimit < 1) {
      throw new RangeError(`selectionLimit must be at least 1, received ${selectionLimit}`);
    }
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    });
    return toResult(result, selectionLimit);
  },

  async getPendingImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? (result.assets ?? []).map(toPickedImage) : [];
  },
};
