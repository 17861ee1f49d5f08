import { prepareBackend } from "@sassafras/backend/prepare";

import { exportPreview } from "./previewExport";

export default async function runGlobalSetup(): Promise<void> {
  await Promise.all([exportPreview(), prepareBackend()]);
}
