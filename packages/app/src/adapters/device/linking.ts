import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";

import type { LinkingAdapter } from "../types";

export const linking: LinkingAdapter = {
  openSettings: () => openSettings(),

  async openUrl(url) {
    await openURL(url);
  },

  async openMapsApp({ lat, lng, label }) {
    // Parentheses delimit the label in a geo URI, and encodeURIComponent keeps them.
    const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ""));
    await openURL(
      Platform.OS === "ios"
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
        : `geo:0,0?q=${lat},${lng}(${encodedLabel})`,
    );
  },
};
