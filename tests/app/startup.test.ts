import { setFavorite } from "@sassafras/app/src/services/favorites";
import { synchronizeFeed } from "@sassafras/app/src/services/feed/feedSynchronization";
import { useFavoriteStore } from "@sassafras/app/src/stores/favoriteStore";
import { useFeedStore } from "@sassafras/app/src/stores/feedStore";
import { useNetworkStore } from "@sassafras/app/src/stores/networkStore";
import { usePromptStore } from "@sassafras/app/src/stores/promptStore";

import { createBundle } from "./support/bundles";
import { createPhone, type Phone } from "./support/phone";
import { dropConnection } from "./support/testServer";

const oakHill = createBundle("Oak Hill");
const ashCreek = createBundle("Ash Creek");

async function createUsedPhone() {
  const phone = await createPhone({ bundles: [oakHill, ashCreek] });
  await phone.launch();
  await synchronizeFeed();
  await setFavorite("oak-hill", true);
  return phone;
}

/** Rejects reads of one record, as Android does for a row above 2 MB. */
function failRecordReads({ adapters: { keyValueStorage } }: Phone, name: string) {
  const { getItem } = keyValueStorage;
  return jest
    .spyOn(keyValueStorage, "getItem")
    .mockImplementation((key) =>
      key === `sassafras.${name}.current` ? Promise.reject(new Error("row too big")) : getItem(key),
    );
}

test.each(["feed", "events", "profile", "overview", "keepScreenOn"])(
  "an unreadable %s record is reported, and the other stores load",
  async (name) => {
    const phone = await createUsedPhone();
    phone.controls.setState({ connectionType: "none" });
    failRecordReads(phone, name);

    await phone.launch();

    expect(usePromptStore.getState().toast?.message).toMatch(/could not be read/);
    expect(useFavoriteStore.getState().favorites).toHaveLength(1);
  },
);

test("a bundle file that cannot be read hides no other preserve", async () => {
  const phone = await createUsedPhone();
  phone.controls.setState({ connectionType: "none" });
  const { fileSystem } = phone.adapters;
  const { readText } = fileSystem;
  fileSystem.readText = (path) =>
    path.includes("oak-hill") ? Promise.reject(new Error("invalid UTF-8")) : readText(path);

  await phone.launch();

  expect(useFeedStore.getState().bundles).toEqual([ashCreek]);
});

test("a launch that can neither read nor fetch the feed leaves it stored", async () => {
  const phone = await createUsedPhone();
  phone.server.handle("/", dropConnection);
  const readSpy = failRecordReads(phone, "feed");
  await phone.launch();
  await synchronizeFeed();
  readSpy.mockRestore();

  await phone.launch();

  expect(useFeedStore.getState().bundles).toEqual([ashCreek, oakHill]);
});

test("an unreadable feed record is replaced by the next synchronization", async () => {
  const phone = await createUsedPhone();
  phone.server.publish({ bundles: [oakHill] });
  const readSpy = failRecordReads(phone, "feed");
  await phone.launch();
  await synchronizeFeed();
  readSpy.mockRestore();
  phone.controls.setState({ connectionType: "none" });

  await phone.launch();

  expect(useFeedStore.getState().bundles).toEqual([oakHill]);
});

test("a connection type that cannot be read counts as cellular", async () => {
  const phone = await createPhone({ bundles: [] });
  jest.spyOn(phone.adapters.network, "getConnectionType").mockRejectedValue(new Error("no state"));

  await phone.launch();

  expect(useNetworkStore.getState().connectionType).toBe("cellular");
});

test("a connection change during launch is not overwritten by the earlier reading", async () => {
  const phone = await createPhone({ bundles: [] }, { connectionType: "none" });
  phone.adapters.network.getConnectionType = async () => {
    phone.controls.setState({ connectionType: "wifi" });
    return "none";
  };

  await phone.launch();

  expect(useNetworkStore.getState().connectionType).toBe("wifi");
});
