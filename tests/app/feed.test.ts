import { synchronizeFeed } from "@sassafras/app/src/services/feed/feedSynchronization";
import { useFeedStore } from "@sassafras/app/src/stores/feedStore";
import { waitFor } from "@testing-library/react-native";

import { createBundle } from "./support/bundles";
import { createPhone } from "./support/phone";
import { dropConnection, hangRequest, serveCaptivePortal } from "./support/testServer";

const oakHill = createBundle("Oak Hill");
const ashCreek = createBundle("Ash Creek");
const updatedOakHill = createBundle("Oak Hill", { contentVersion: 2 });
const updatedAshCreek = createBundle("Ash Creek", { contentVersion: 2 });

async function createSynchronizedPhone() {
  const phone = await createPhone({ bundles: [oakHill, ashCreek] });
  await phone.launch();
  await synchronizeFeed();
  return phone;
}

function getBundles() {
  return useFeedStore.getState().bundles;
}

test("the first launch fetches every bundle and sorts them by name", async () => {
  await createSynchronizedPhone();

  expect(getBundles()).toEqual([ashCreek, oakHill]);
});

test("a second launch has its content while the server hangs", async () => {
  const phone = await createSynchronizedPhone();
  phone.server.handle("/", hangRequest);

  await phone.launch();

  expect(getBundles()).toEqual([ashCreek, oakHill]);
});

test("an unchanged feed costs only conditional requests after a restart", async () => {
  const phone = await createSynchronizedPhone();
  phone.server.requests.length = 0;

  await phone.launch();
  await synchronizeFeed();

  const feedRequests = phone.server.requests.filter(({ path }) => path !== "/feed/events.json");
  expect(new Set(feedRequests.map(({ status }) => status))).toEqual(new Set([304]));
});

test.each([
  ["a dropped connection", dropConnection],
  ["a captive portal", serveCaptivePortal],
])("%s never replaces good content", async (_name, handler) => {
  const phone = await createSynchronizedPhone();
  phone.server.handle("/", handler);

  await synchronizeFeed();
  await phone.launch();

  expect(getBundles()).toEqual([ashCreek, oakHill]);
});

test("a malformed bundle keeps its previous version and does not hold back the others", async () => {
  const phone = await createSynchronizedPhone();
  phone.server.publish({ bundles: [updatedOakHill, updatedAshCreek] });
  phone.server.setJson("/feed/preserves/oak-hill.json", { ...updatedOakHill, trails: null });

  await synchronizeFeed();

  expect(getBundles()).toEqual([updatedAshCreek, oakHill]);
});

test("a bundle from another release than the index is not accepted", async () => {
  const phone = await createSynchronizedPhone();
  phone.server.publish({ bundles: [updatedOakHill, ashCreek] });
  phone.server.setJson(
    "/feed/preserves/oak-hill.json",
    createBundle("Oak Hill", { contentVersion: 3 }),
  );

  await synchronizeFeed();

  expect(getBundles()).toEqual([ashCreek, oakHill]);
});

test("only the files of the current release are kept", async () => {
  const phone = await createSynchronizedPhone();
  phone.server.publish({ bundles: [updatedOakHill] });

  await synchronizeFeed();

  expect(phone.controls.listFiles()).toEqual(["feed/oak-hill.2.json"]);
});

test.each([
  ["is truncated", '{"preserve":'],
  ["has no trail network", JSON.stringify({ ...oakHill, network: undefined })],
])("a bundle file that %s is fetched again", async (_name, content) => {
  const phone = await createSynchronizedPhone();
  await phone.adapters.fileSystem.writeFile("feed/oak-hill.1.json", content);

  await phone.launch();
  await synchronizeFeed();
  phone.controls.setState({ connectionType: "none" });
  await phone.launch();

  expect(getBundles()).toEqual([ashCreek, oakHill]);
});

test("an update that the disk cannot hold leaves the stored feed whole", async () => {
  const phone = await createSynchronizedPhone();
  phone.controls.setState({ availableBytes: 0 });
  phone.server.publish({ bundles: [updatedOakHill, ashCreek] });

  await synchronizeFeed();
  phone.controls.setState({ connectionType: "none" });
  await phone.launch();

  expect(getBundles()).toEqual([ashCreek, oakHill]);
});

test("the feed is fetched on reconnect", async () => {
  const phone = await createPhone({ bundles: [oakHill] }, { connectionType: "none" });
  await phone.launch();
  await synchronizeFeed();

  phone.controls.setState({ connectionType: "cellular" });

  await waitFor(() => expect(getBundles()).toEqual([oakHill]));
});
