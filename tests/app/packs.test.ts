import { synchronizeFeed } from "@sassafras/app/src/services/feed/feedSynchronization";
import {
  cancelPackDownload,
  deletePack,
  enqueuePack,
} from "@sassafras/app/src/services/packs/packQueue";
import { getPackRecord } from "@sassafras/app/src/services/packs/packRecords";
import { selectFeedEntry, useFeedStore } from "@sassafras/app/src/stores/feedStore";
import { usePackStore } from "@sassafras/app/src/stores/packStore";
import { getPackState } from "@sassafras/shared/packs/packRecord";
import { waitFor } from "@testing-library/react-native";

import { createBundle } from "./support/bundles";
import { createPhone, type Phone } from "./support/phone";
import { dropConnection, hangRequest, serveCaptivePortal } from "./support/testServer";

function createOakHill(contentVersion: number, photoName = "first") {
  const photo = { url: `/files/${photoName}.jpg`, thumbnailUrl: "/files/small.jpg" };
  return createBundle("Oak Hill", { contentVersion, photos: [{ ...photo, alt: "", credit: "" }] });
}

function getEntry(preserveId = "oak-hill") {
  return selectFeedEntry(useFeedStore.getState(), preserveId)!;
}

function getState() {
  const record = getPackRecord("oak-hill");
  return record && getPackState(record, getEntry().contentVersion);
}

function getFailure() {
  return getPackRecord("oak-hill")?.download?.failure;
}

function listPackFiles(phone: Phone) {
  return phone.controls.listFiles().filter((path) => path.startsWith("packs/"));
}

/** The files requested since the last call. */
function takeRequestedFiles(phone: Phone) {
  const paths = phone.server.requests.splice(0).map(({ path }) => path);
  return paths.filter((path) => path.startsWith("/files/"));
}

async function launchPhone() {
  const phone = await createPhone({ bundles: [createOakHill(1), createBundle("Ash Creek")] });
  await phone.launch();
  await synchronizeFeed();
  return phone;
}

async function launchPhoneWithPack() {
  const phone = await launchPhone();
  await enqueuePack(getEntry(), false);
  return phone;
}

async function publishUpdate(phone: Phone, photoName?: string) {
  phone.server.publish({ bundles: [createOakHill(2, photoName)] });
  await synchronizeFeed();
}

/** Starts a download, and returns once it waits for a photo that never comes. */
async function startHangingDownload(phone: Phone, photoPath = "/files/first.jpg") {
  phone.server.handle(photoPath, hangRequest);
  const download = enqueuePack(getEntry(), false);
  await waitFor(() => expect(phone.server.requests.at(-1)?.path).toBe(photoPath));
  return { download };
}

test("a downloaded pack is ready after a restart", async () => {
  const phone = await launchPhoneWithPack();

  await phone.launch();

  expect(getState()).toBe("ready");
});

test("the first pack brings the overview", async () => {
  const phone = await launchPhoneWithPack();

  expect(listPackFiles(phone)).toContain(
    `packs/${usePackStore.getState().overview!.hash}/9/148/193`,
  );
});

test("tiles are stored without an extension", async () => {
  const phone = await launchPhoneWithPack();

  expect(listPackFiles(phone)).toContainEqual(expect.stringMatching(/\/12\/1190\/1549$/));
});

test("a pack is stale when the feed has a higher contentVersion", async () => {
  const phone = await launchPhoneWithPack();

  await publishUpdate(phone);

  expect(getState()).toBe("stale");
});

test("a text-only update downloads the bundle alone", async () => {
  const phone = await launchPhoneWithPack();
  await publishUpdate(phone);
  takeRequestedFiles(phone);

  await enqueuePack(getEntry(), false);

  expect(takeRequestedFiles(phone)).toEqual([expect.stringMatching(/\.json$/)]);
  expect(getState()).toBe("ready");
});

test("an update removes the parts that it replaced", async () => {
  const phone = await launchPhoneWithPack();
  const fileCount = listPackFiles(phone).length;
  await publishUpdate(phone, "second");

  await enqueuePack(getEntry(), false);

  expect(listPackFiles(phone)).toHaveLength(fileCount);
});

test("an update that the app is killed in keeps the previous pack", async () => {
  const phone = await launchPhoneWithPack();
  const previousFiles = listPackFiles(phone);
  await publishUpdate(phone, "second");
  await startHangingDownload(phone, "/files/second.jpg");

  await phone.launch();
  await usePackStore.getState().queueTail;

  expect(getFailure()).toBe("interrupted");
  expect(getPackRecord("oak-hill")?.installed?.contentVersion).toBe(1);
  expect(listPackFiles(phone)).toEqual(expect.arrayContaining(previousFiles));
});

test("a retry after a restart fetches only the missing parts", async () => {
  const phone = await launchPhone();
  const removeHandler = phone.server.handle("/files/small.jpg", dropConnection);
  await enqueuePack(getEntry(), false);
  removeHandler();
  await phone.launch();
  takeRequestedFiles(phone);

  await enqueuePack(getEntry(), false);

  const zip = expect.stringMatching(/\.zip$/);
  expect(takeRequestedFiles(phone)).toEqual(["/files/small.jpg", zip, zip]);
});

test("a captive portal's page is never installed as a part", async () => {
  const phone = await launchPhone();
  phone.server.handle("/files/", serveCaptivePortal);

  await enqueuePack(getEntry(), false);

  expect(getFailure()).toBe("connection");
  expect(listPackFiles(phone)).toEqual([]);
});

test("a full disk is reported before anything is downloaded", async () => {
  const phone = await launchPhone();
  phone.controls.setState({ availableBytes: 100 });

  await enqueuePack(getEntry(), false);

  expect(getFailure()).toBe("storage");
  expect(takeRequestedFiles(phone)).toEqual([]);
});

test("a download that was started on Wi-Fi stops on cellular", async () => {
  const phone = await launchPhone();
  const { download } = await startHangingDownload(phone);

  phone.controls.setState({ connectionType: "cellular" });
  await download;

  expect(getFailure()).toBe("wifi_lost");
});

test("cancelling a first download leaves no record and no file", async () => {
  const phone = await launchPhone();
  await startHangingDownload(phone);

  await cancelPackDownload("oak-hill");

  expect(getState()).toBeUndefined();
  expect(listPackFiles(phone)).toEqual([]);
});

test("cancelling an update leaves exactly the previous pack", async () => {
  const phone = await launchPhoneWithPack();
  const previousFiles = listPackFiles(phone);
  await publishUpdate(phone, "second");
  await startHangingDownload(phone, "/files/second.jpg");

  await cancelPackDownload("oak-hill");

  expect(getState()).toBe("stale");
  expect(listPackFiles(phone)).toEqual(previousFiles);
});

test("the overview is kept until the last pack is deleted", async () => {
  const phone = await launchPhoneWithPack();
  await enqueuePack(getEntry("ash-creek"), false);

  await deletePack("oak-hill");
  expect(listPackFiles(phone)).toContainEqual(expect.stringMatching(/\/9\/148\/193$/));
  await deletePack("ash-creek");
  expect(listPackFiles(phone)).toEqual([]);
});

test("a pack whose files are missing is failed at launch", async () => {
  const phone = await launchPhoneWithPack();
  await phone.adapters.fileSystem.remove("packs");

  await phone.launch();

  expect(getState()).toBe("failed");
  expect(getFailure()).toBe("missing_files");
});

test("the pack's bundle stands in when the feed's copy is lost", async () => {
  const phone = await launchPhoneWithPack();
  await phone.adapters.fileSystem.remove("feed");
  phone.controls.setState({ connectionType: "none" });

  await phone.launch();

  expect(useFeedStore.getState().bundles).toEqual([createOakHill(1)]);
});
