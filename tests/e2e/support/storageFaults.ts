import type { Page } from "@playwright/test";

/** From the next launch, reads of the app's keys that start with keyPrefix fail. */
export async function failStorageReads(page: Page, keyPrefix: string): Promise<void> {
  await page.addInitScript((prefix) => {
    const { getItem } = Storage.prototype;
    Object.defineProperty(Storage.prototype, "getItem", {
      value(this: Storage, key: string) {
        if (key.startsWith(`storage:${prefix}`)) throw new Error(`cannot read ${key}`);
        return getItem.call(this, key);
      },
    });
  }, keyPrefix);
}
