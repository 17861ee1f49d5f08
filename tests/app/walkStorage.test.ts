import { appendTrackPoints, readTrack } from "@sassafras/app/src/services/trackFiles";
import { deleteVisit } from "@sassafras/app/src/services/visits";
import { finishWalk, startWalk } from "@sassafras/app/src/services/walkRecorder";
import { findVisit } from "@sassafras/app/src/stores/visitStore";
import { useWalkStore } from "@sassafras/app/src/stores/walkStore";

import { createVisitPhone, storeVisit } from "./support/visits";

const firstPoint = { lat: 40, lng: -75, timestamp: 1000, startsSection: true };
const secondPoint = { lat: 40.001, lng: -75, timestamp: 2000, startsSection: false };

function getActiveWalkId() {
  return useWalkStore.getState().activeWalk!.id;
}

test("a double press starts one walk, so none resumes after it is finished", async () => {
  const phone = await createVisitPhone();
  await Promise.all([startWalk("oak-hill"), startWalk("oak-hill")]);
  await finishWalk(undefined);

  await phone.launch();

  expect(useWalkStore.getState().activeWalk).toBeUndefined();
});

test("a walk that resumes without its track file records a readable track", async () => {
  const phone = await createVisitPhone();
  await startWalk("oak-hill");
  await phone.adapters.fileSystem.remove("walks");

  await phone.launch();
  await appendTrackPoints(getActiveWalkId(), [firstPoint]);

  expect(await readTrack(getActiveWalkId())).toEqual([firstPoint]);
});

test("points that a retried write repeats are read once", async () => {
  await createVisitPhone();
  await startWalk("oak-hill");

  await appendTrackPoints(getActiveWalkId(), [firstPoint, secondPoint]);
  await appendTrackPoints(getActiveWalkId(), [firstPoint, secondPoint]);

  expect(await readTrack(getActiveWalkId())).toEqual([firstPoint, secondPoint]);
});

test("deleting a visit keeps a walk that another visit shows", async () => {
  await createVisitPhone();
  await startWalk("oak-hill");
  const finishedWalk = (await finishWalk(undefined))!;
  const walk = { id: finishedWalk.id, distanceMeters: 0 };
  await storeVisit("kept", 0, { walk });
  await storeVisit("duplicate", 0, { walk });

  await deleteVisit(findVisit("duplicate")!);

  expect(useWalkStore.getState().finishedWalks).toEqual([finishedWalk]);
});
