import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import AndroidShare from "react-native-share";

import { fileSystem } from "./fileSystem";
import { sharing } from "./sharing";

// expo-file-system is not replaced here: these tests run on the in-memory mock that it ships.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ __esModule: true, default: { open: jest.fn() } }));

afterEach(async () => {
  jest.restoreAllMocks();
  await fileSystem.remove("visits");
});

describe("fileSystem", () => {
  test("a write creates the parent directories under the document directory", async () => {
    await fileSystem.writeFile("visits/a/note.txt", "heron");
    expect(new Directory(Paths.document, "visits/a").exists).toBe(true);
    expect(await fileSystem.readText("visits/a/note.txt")).toBe("heron");
  });

  test("appended text follows the existing text", async () => {
    await fileSystem.appendText("visits/track.txt", "a");
    await fileSystem.appendText("visits/track.txt", "b");
    expect(await fileSystem.readText("visits/track.txt")).toBe("ab");
  });

  test("a missing directory has no entries", async () => {
    expect(await fileSystem.listDirectory("visits")).toEqual([]);
  });

  test("a move leaves only the destination", async () => {
    await fileSystem.writeFile("visits/a.txt", "heron");
    await fileSystem.moveFile("visits/a.txt", "visits/b/c.txt");
    expect(await fileSystem.listDirectory("visits")).toEqual(["b"]);
    expect(await fileSystem.exists("visits/b/c.txt")).toBe(true);
  });

  test("removing a directory removes its tree", async () => {
    await fileSystem.writeFile("visits/a/note.txt", "heron");
    await fileSystem.remove("visits/a");
    expect(await fileSystem.exists("visits/a/note.txt")).toBe(false);
  });

  test("a missing file has no MD5", async () => {
    await expect(fileSystem.getMd5("visits/missing")).rejects.toThrow();
  });

  test("a download can be aborted, replaces a partial file and reports its bytes", async () => {
    const download = jest.spyOn(File, "downloadFileAsync").mockImplementation(jest.fn());
    const options = { signal: new AbortController().signal, onProgress: jest.fn() };
    await fileSystem.download("https://example.org/a.zip", "visits/a.zip", options);

    const [url, destination, nativeOptions] = download.mock.lastCall!;
    nativeOptions!.onProgress!({ bytesWritten: 5, totalBytes: 9 });
    expect(url).toBe("https://example.org/a.zip");
    expect(destination.uri).toBe(fileSystem.getUri("visits/a.zip"));
    expect(nativeOptions).toMatchObject({ idempotent: true, signal: options.signal });
    expect(options.onProgress).toHaveBeenCalledWith(5);
  });
});

describe("sharing", () => {
  test("the platform's share library receives the photo and its caption", async () => {
    const iosShare = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await fileSystem.writeFile("visits/photo.jpg", "pixels");
    const uri = fileSystem.getUri("visits/photo.jpg");
    const message = "At Oak Hill";
    await sharing.sharePhoto(uri, message);

    if (Platform.OS === "ios") {
      expect(iosShare).toHaveBeenCalledWith({ url: uri, message });
    } else {
      const cacheFile = new File(Paths.cache, "shares/photo.jpg");
      expect(await cacheFile.text()).toBe("pixels");
      expect(AndroidShare.open).toHaveBeenCalledWith({
        url: cacheFile.uri,
        type: "image/jpeg",
        message,
        failOnCancel: false,
      });
    }
  });

  test("a text file is shared from the cache, with no separator in its name", async () => {
    const mimeType = "application/gpx+xml";
    await sharing.shareTextFile({ name: "Oak/Ash.gpx", mimeType, text: "<gpx/>" });
    const cacheFile = new File(Paths.cache, "shares/Oak-Ash.gpx");
    expect(await cacheFile.text()).toBe("<gpx/>");
    expect(shareAsync).toHaveBeenCalledWith(cacheFile.uri, { mimeType });
  });
});
