// The file in testdata was written by release 1.0.0 and is never edited: see docs/stored-data.md.
import { getPartPath } from "@sassafras/app/src/services/packs/partFiles";
import { readTrack } from "@sassafras/app/src/services/trackFiles";
import { getThumbnailPath } from "@sassafras/app/src/services/visitPhotos";
import { getActiveSession } from "@sassafras/app/src/stores/accountStore";
import { selectListedEvents, useEventStore } from "@sassafras/app/src/stores/eventStore";
import { useFavoriteStore } from "@sassafras/app/src/stores/favoriteStore";
import { selectBundle, useFeedStore } from "@sassafras/app/src/stores/feedStore";
import { usePackStore } from "@sassafras/app/src/stores/packStore";
import { useParkingStore } from "@sassafras/app/src/stores/parkingStore";
import { getUserRecords } from "@sassafras/app/src/stores/registrationStore";
import { useVisitStore } from "@sassafras/app/src/stores/visitStore";
import { useWalkStore } from "@sassafras/app/src/stores/walkStore";
import { useWeatherStore } from "@sassafras/app/src/stores/weatherStore";

import { createPhone, type Phone, setSystemTime } from "./support/phone";
import storage from "./testdata/storage-1.0.0.json";

let phone: Phone;

// The phone is offline, so whatever the stores hold was read from storage.
beforeEach(async () => {
  setSystemTime("2027-05-01T15:00:00Z");
  phone = await createPhone({ bundles: [] }, { connectionType: "none" });
  const { keyValueStorage, secureStorage, fileSystem } = phone.adapters;
  await Promise.all([
    ...Object.entries(storage.keyValueStorage).map((entry) => keyValueStorage.setItem(...entry)),
    ...Object.entries(storage.secureStorage).map((entry) => secureStorage.setItem(...entry)),
    ...Object.entries(storage.files).map((entry) => fileSystem.writeFile(...entry)),
  ]);
  await phone.launch();
  // The launch's clean-up of pack files.
  await usePackStore.getState().queueTail;
});

describe("storage written by release 1.0.0", () => {
  test("keeps the feed", () => {
    const feed = useFeedStore.getState();
    expect(feed.index?.data.preserves).toMatchObject([{ id: "oak-hill", contentVersion: 1 }]);
    expect(feed.organization?.data.name).toBe("Test Land Trust");
    expect(feed.notices?.data.notices).toMatchObject([{ reason: "Storm damage" }]);
    expect(selectBundle(feed, "oak-hill")?.trails).toHaveLength(3);
  });

  test("keeps a pack and the overview, with their tiles where the map reads them", async () => {
    const { records, overview } = usePackStore.getState();
    expect(records).toMatchObject([{ installed: { contentVersion: 1 }, download: null }]);
    const tiles = records[0]!.installed!.parts.find(({ kind }) => kind === "tiles")!;
    const { readText } = phone.adapters.fileSystem;
    expect(await readText(`${getPartPath(tiles)}/12/1190/1549`)).toBe("oak-hill tile");
    expect(await readText(`${getPartPath(overview!)}/9/148/193`)).toBe("overview");
  });

  test("keeps a visit", () => {
    expect(useVisitStore.getState().visits).toMatchObject([
      {
        date: "2027-05-01",
        preserveName: "Oak Hill",
        note: "Heard a wood thrush 🐦",
        trails: [{ name: "Creek Trail" }],
        walk: { distanceMeters: 300 },
      },
    ]);
  });

  test("keeps an unsaved visit", () => {
    expect(useVisitStore.getState().recoveredDrafts).toMatchObject([
      { fields: { note: "Not saved yet" } },
    ]);
  });

  test("keeps the photos and thumbnails of both", () => {
    const { visits, recoveredDrafts } = useVisitStore.getState();
    const paths = [...visits[0]!.photos, ...recoveredDrafts[0]!.fields.photos].flatMap((photo) => [
      photo.localUri,
      getThumbnailPath(photo),
    ]);
    expect(paths).toHaveLength(4);
    expect(phone.controls.listFiles()).toEqual(expect.arrayContaining(paths));
  });

  test("keeps a finished walk and its track", async () => {
    const { finishedWalks } = useWalkStore.getState();
    expect(finishedWalks).toMatchObject([{ durationSeconds: 360, trailIds: ["creek"] }]);
    const points = await readTrack(finishedWalks[0]!.id);
    expect(points).toHaveLength(6);
    expect(points[0]).toMatchObject({ lat: 40.10018, lng: -75.4, startsSection: true });
  });

  test("resumes a walk in progress, with its screen setting and its parking", () => {
    const { activeWalk, shouldKeepScreenOn } = useWalkStore.getState();
    expect(activeWalk?.points).toHaveLength(3);
    expect(shouldKeepScreenOn).toBe(false);
    expect(useParkingStore.getState().choicesByPreserveId["oak-hill"]?.lat).toBeCloseTo(40.1072, 4);
  });

  test("keeps a favorite", () => {
    expect(useFavoriteStore.getState().favorites).toMatchObject([{ preserveId: "oak-hill" }]);
  });

  test("keeps the weather", () => {
    expect(useWeatherStore.getState().snapshotsByPreserveId["oak-hill"]?.tempC).toBe(17.78);
  });

  test("keeps the events", () => {
    const titles = selectListedEvents(useEventStore.getState()).map(({ title }) => title);
    expect(titles).toEqual(["Bird Walk", "Owl Prowl"]);
  });

  test("keeps the user signed in, with a confirmed and an unsent sign-up", () => {
    const session = getActiveSession();
    expect(session?.profile.email).toBe("visitor@example.org");
    expect(getUserRecords(session?.profile.id)).toMatchObject([
      { eventId: "bird-walk", state: "confirmed", phone: "610-555-0100" },
      { eventId: "owl-prowl", state: "pending", request: { joinWaitlist: false } },
    ]);
  });
});
