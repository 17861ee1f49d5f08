import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { expect } from "@playwright/test";
import type { PreserveBundle } from "@sassafras/shared/api";

import type { Backend } from "./fixtures";

export async function fetchResponse(url: string): Promise<Response> {
  const response = await fetch(url);
  expect(response.status, url).toBe(200);
  return response;
}

export async function fetchBundle(
  apiUrl: string,
  preserveId = "heron-run",
): Promise<PreserveBundle> {
  const response = await fetchResponse(`${apiUrl}/feed/preserves/${preserveId}.json`);
  return (await response.json()) as PreserveBundle;
}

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
