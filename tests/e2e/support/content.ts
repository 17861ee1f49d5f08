import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import type { Backend } from "./fixtures";

/** Publishes an edit of one content file, runs action, then publishes the original again. */
export async function withPublishedEdit(
  backend: Backend,
  relativePath: string,
  editText: (text: string) => string,
  action: () => Promise<void>,
) {
  const filePath = path.join(backend.contentDirectory, relativePath);
  const originalText = await readFile(filePath, "utf8");
  await writeFile(filePath, editText(originalText));
  try {
    await backend.publish();
    await action();
  } finally {
    await writeFile(filePath, originalText);
    await backend.publish();
  }
}
