import { getAdapters } from "../adapters/registry";
import { showToast } from "./prompts";

/** Opens url in another app, or says that none can. */
export function openLink(url: string): void {
  getAdapters()
    .linking.openUrl(url)
    .catch(() => showToast("No app on this phone can open that."));
}
