import type { Page } from "@playwright/test";

/** From the next launch, reads of the app's keys that start with keyPrefix fail. Returns the undo. */
export async function failStorageReads(
  page: Page,
  keyPrefix: string,
): Promise<() => Promise<void>> {
  await page.addInitScript((prefix) => {
    const { getItem } = Storage.prototype;
    Object.defineProperty(Storage.prototype, "getItem", {
      value(this: Storage, key: string) {
        const isFailing = this === localStorage && !sessionStorage.getItem("is-storage-restored");
        if (isFailing && key.startsWith(`storage:${prefix}`)) throw new Error(`cannot read ${key}`);
        return getItem.call(this, key);
      },
    });
  }, keyPrefix);
  return () => page.evaluate(() => sessionStorage.setItem("is-storage-restored", "true"));
}
