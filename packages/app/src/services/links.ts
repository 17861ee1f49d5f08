import { getAdapters } from "../adapters/registry";
import { confirm, showToast } from "./prompts";

/** Opens url in another app, or says that none can. */
export function openLink(url: string): void {
  getAdapters()
    .linking.openUrl(url)
    .catch(() => showToast("No app on this phone can open that."));
}

/** Opens the app's page in the phone's settings. */
export function openSettings(): void {
  getAdapters()
    .linking.openSettings()
    .catch(() => showToast("Settings could not be opened."));
}

/** Explains a denied permission, and opens the settings when the user agrees. */
export async function offerSettings(prompt: { title: string; message: string }): Promise<void> {
  const labels = { confirmLabel: "Open Settings", cancelLabel: "Not now" };
  if (await confirm({ ...prompt, ...labels })) openSettings();
}
