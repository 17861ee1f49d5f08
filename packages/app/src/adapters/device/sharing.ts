import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import AndroidShare from "react-native-share";

import type { SharingAdapter } from "../types";
import { prepareFile } from "./fileSystem";

function prepareCacheFile(name: string): File {
  return prepareFile(new File(Paths.cache, "shares", name.replace(/[/\\]/g, "-")));
}

export const sharing: SharingAdapter = {
  // expo-sharing cannot carry a caption, and React Native's Share drops url on Android.
  async sharePhoto(uri, caption) {
    if (Platform.OS === "ios") {
      await Share.share({ url: uri, message: caption });
      return;
    }
    // The file provider of react-native-share exposes the cache, but not the document directory.
    const photo = new File(uri);
    const cacheFile = prepareCacheFile(photo.name);
    await photo.copy(cacheFile, { overwrite: true });
    await AndroidShare.open({
      url: cacheFile.uri,
      type: "image/jpeg",
      message: caption,
      failOnCancel: false,
    });
  },

  async shareTextFile({ name, mimeType, text }) {
    const cacheFile = prepareCacheFile(name);
    cacheFile.write(text);
    await shareAsync(cacheFile.uri, { mimeType });
  },
};
