import { sharePhoto } from "@sassafras/app/src/services/photoSharing";
import { importPhoto } from "@sassafras/app/src/services/visitPhotos";
import { deleteVisit, loadVisits, saveDraft } from "@sassafras/app/src/services/visits";
import { finishWalk, startWalk } from "@sassafras/app/src/services/walkRecorder";
import { usePromptStore } from "@sassafras/app/src/stores/promptStore";
import { findVisit, useVisitStore } from "@sassafras/app/src/stores/visitStore";
import { useWalkStore } from "@sassafras/app/src/stores/walkStore";

import { createImages, createVisitPhone, listPhotoFiles, storeVisit } from "./support/visits";

const BROKEN_KEY = "sassafras.visit.broken";

test("a photo is re-encoded, given a thumbnail and stored by relative path", async () => {
  const phone = await createVisitPhone();

  const photo = await importPhoto("visit", createImages(1)[0]!);

  expect(photo).toMatchObject({ localUri: expect.stringMatching(/^visits\/visit\//), width: 2560 });
  expect(await phone.adapters.fileSystem.readText(photo.localUri)).toMatch(/^JPEG of/);
  expect(listPhotoFiles(phone)).toEqual([
    photo.localUri.replace(".jpg", "-thumbnail.jpg"),
    photo.localUri,
  ]);
});

test("a photo whose thumbnail does not fit leaves no file", async () => {
  const phone = await createVisitPhone();
  const { fileSystem } = phone.adapters;
  const { importFile } = fileSystem;
  jest
    .spyOn(fileSystem, "importFile")
    .mockImplementationOnce(importFile)
    .mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(importPhoto("visit", createImages(1)[0]!)).rejects.toThrow("ENOSPC");

  expect(listPhotoFiles(phone)).toEqual([]);
});

test("a photo is shared from the document directory's new location, and never from the cache", async () => {
  const phone = await createVisitPhone();
  await storeVisit("visit", 1);
  phone.adapters.fileSystem.getUri = (path) => `file:///moved/${path}`;
  const share = jest.spyOn(phone.adapters.sharing, "sharePhoto").mockResolvedValue();
  await phone.launch();
  const visit = findVisit("visit")!;

  await sharePhoto(visit, visit.photos[0]!);

  expect(share).toHaveBeenCalledWith(
    `file:///moved/${visit.photos[0]!.localUri}`,
    "At Oak Hill, March 1, 2026",
  );
  expect(await phone.adapters.keyValueStorage.getItem("sassafras.visit.visit")).not.toContain(
    "file:",
  );
});

test("sharing a missing photo says so and opens no sheet", async () => {
  const phone = await createVisitPhone();
  await storeVisit("visit", 1);
  await phone.adapters.fileSystem.remove("visits");
  const visit = findVisit("visit")!;

  await sharePhoto(visit, visit.photos[0]!);

  expect(phone.controls.getState().shares).toEqual([]);
  expect(usePromptStore.getState().toast?.message).toBe("This photo is no longer on your phone");
});

test.each([
  ["truncated JSON", '{"version":1,"data":{"id"'],
  ["a later version", '{"version":2,"data":{}}'],
])("a record with %s hides no other, and keeps its text and photos", async (_name, text) => {
  const phone = await createVisitPhone();
  await storeVisit("broken", 1);
  await storeVisit("readable");
  await saveDraft({ visitId: "broken", fields: findVisit("broken")! });
  await phone.adapters.keyValueStorage.setItem(BROKEN_KEY, text);

  await phone.launch();

  expect(useVisitStore.getState()).toMatchObject({
    visits: [{ id: "readable" }],
    unreadableIds: ["broken"],
    recoveredDrafts: [],
  });
  expect(await phone.adapters.keyValueStorage.getItem(BROKEN_KEY)).toBe(text);
  expect(listPhotoFiles(phone)).toHaveLength(2);
});

test("a failure to read storage deletes no photo", async () => {
  const phone = await createVisitPhone();
  await storeVisit("visit", 1);
  jest
    .spyOn(phone.adapters.keyValueStorage, "multiGet")
    .mockRejectedValue(new Error("database is locked"));

  await loadVisits();

  expect(useVisitStore.getState().status).toBe("failed");
  expect(listPhotoFiles(phone)).toHaveLength(2);
});

test("launch deletes the photos that an interrupted deletion left behind", async () => {
  const phone = await createVisitPhone();
  await storeVisit("kept", 1);
  await storeVisit("deleted", 1);
  await phone.adapters.keyValueStorage.removeItem("sassafras.visit.deleted");

  await phone.launch();

  expect(await phone.adapters.fileSystem.listDirectory("visits")).toEqual(["kept"]);
});

test("deleting a visit deletes its own photos only", async () => {
  const phone = await createVisitPhone();
  await storeVisit("kept", 1);
  await storeVisit("deleted", 2);

  await deleteVisit(findVisit("deleted")!);

  expect(await phone.adapters.fileSystem.listDirectory("visits")).toEqual(["kept"]);
});

test("deleting a visit deletes its recorded walk and track", async () => {
  const phone = await createVisitPhone();
  await startWalk("oak-hill");
  const walk = (await finishWalk(undefined))!;
  await storeVisit("visit", 0, { walk: { id: walk.id, distanceMeters: 0 } });
  const listTrackFiles = () => phone.controls.listFiles().filter((path) => path.includes(walk.id));
  expect(listTrackFiles()).toHaveLength(1);

  await deleteVisit(findVisit("visit")!);

  expect(useWalkStore.getState().finishedWalks).toEqual([]);
  expect(listTrackFiles()).toEqual([]);
});
