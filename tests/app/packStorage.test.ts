import { synchronizeFeed } from "@sassafras/app/src/services/feed/feedSynchronization";
import { enqueuePack } from "@sassafras/app/src/services/packs/packQueue";
import { getPackRecord } from "@sassafras/app/src/services/packs/packRecords";
import { selectFeedEntry, useFeedStore } from "@sassafras/app/src/stores/feedStore";

import { createBundle } from "./support/bundles";
import { createPhone } from "./support/phone";

test.each([
  ["its list of parts", '"kind":"bundle"'],
  ["its installation", '"downloadedAt"'],
])("a pack fails for lack of storage when %s cannot be stored", async (_name, refusedText) => {
  const phone = await createPhone({ bundles: [createBundle("Oak Hill")] });
  await phone.launch();
  await synchronizeFeed();
  const { keyValueStorage } = phone.adapters;
  const { setItem } = keyValueStorage;
  keyValueStorage.setItem = (key, value) =>
    value.includes(refusedText) ? Promise.reject(new Error("disk full")) : setItem(key, value);

  await enqueuePack(selectFeedEntry(useFeedStore.getState(), "oak-hill")!, false);

  expect(getPackRecord("oak-hill")).toMatchObject({
    installed: null,
    download: { state: "failed", failure: "storage" },
  });
});
