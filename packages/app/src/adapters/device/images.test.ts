import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { imagePicker } from "./imagePicker";
import { imageProcessor } from "./imageProcessor";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const launchLibrary = ImagePicker.launchImageLibraryAsync as jest.Mock;
const image = { uri: "file:///cache/a.heic", width: 3000, height: 4000 };

describe("imagePicker", () => {
  test("a denied camera permission opens no camera", async () => {
    (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
    expect(await imagePicker.takePhoto()).toEqual({ status: "denied" });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("the selection limit is passed on, and enforced when the picker ignores it", async () => {
    launchLibrary.mockResolvedValue({ canceled: false, assets: [image, image, image] });
    expect(await imagePicker.pickFromLibrary(2)).toHaveProperty("images.length", 2);
    expect(launchLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 2 }),
    );
  });

  test("a limit of 0, which the library reads as unlimited, is refused", async () => {
    await expect(imagePicker.pickFromLibrary(0)).rejects.toThrow("selectionLimit");
  });

  test.each([
    [
      { DateTimeOriginal: "2027:03:01 09:30:00", OffsetTimeOriginal: "-05:00" },
      "2027-03-01T14:30:00.000Z",
    ],
    [{ DateTimeOriginal: "0000:00:00 00:00:00" }, null],
    [null, null],
  ])("EXIF %j gives takenAt %s", async (exif, takenAt) => {
    launchLibrary.mockResolvedValue({ canceled: false, assets: [{ ...image, exif }] });
    expect(await imagePicker.pickFromLibrary(1)).toHaveProperty("images", [{ ...image, takenAt }]);
  });

  test.each([
    [{ canceled: false, assets: [image] }, 1],
    [{ canceled: true, assets: null }, 0],
    [{ code: "ERR", message: "Failed" }, 0],
    [null, 0],
  ])("the pending result %j has %i images", async (result, imageCount) => {
    (ImagePicker.getPendingResultAsync as jest.Mock).mockResolvedValue(result);
    expect(await imagePicker.getPendingImages()).toHaveLength(imageCount);
  });
});

describe("imageProcessor", () => {
  async function encodeImage(maxDimension: number) {
    const bitmap = { saveAsync: jest.fn(async () => image), release: jest.fn() };
    const context = { resize: jest.fn(), renderAsync: async () => bitmap, release: jest.fn() };
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
    await imageProcessor.encodeJpeg(image, maxDimension);
    return { bitmap, context };
  }

  test("a large image is resized by its longer side", async () => {
    expect((await encodeImage(2048)).context.resize).toHaveBeenCalledWith({ height: 2048 });
  });

  test("a small image is re-encoded, which drops its metadata, but is not enlarged", async () => {
    const { context, bitmap } = await encodeImage(4000);
    expect(context.resize).not.toHaveBeenCalled();
    expect(bitmap.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.85 });
  });

  test("the native memory is released", async () => {
    const { context, bitmap } = await encodeImage(2048);
    expect(context.release).toHaveBeenCalled();
    expect(bitmap.release).toHaveBeenCalled();
  });
});
