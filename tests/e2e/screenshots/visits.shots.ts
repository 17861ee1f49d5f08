import { fetchBundle } from "../support/content";
import { expect, test } from "../support/fixtures";
import { pressButton } from "../support/interactions";
import { failStorageReads } from "../support/storageFaults";
import { addPhotos, saveVisit, selectPreserve, storeVisits } from "../support/visitSteps";

test("visits", async ({ app, backend, capture, device, page }) => {
  const bundle = await fetchBundle(backend.apiUrl);
  const otherBundle = await fetchBundle(backend.apiUrl, "hawkwatch-ridge");
  await app.open("/visits");
  await expect(page.getByText("No visits yet")).toBeVisible();
  await capture("empty");

  await pressButton(page, "Log visit");
  await device.setState({ hasCameraPermission: false });
  await pressButton(page, "Take photo");
  await capture("camera-denied");
  await pressButton(page, "Not now");
  await pressButton(page, "Save visit");
  await capture("form-invalid");
  await pressButton(page, "Preserve, none selected");
  await capture("preserve-choice");
  await page.getByRole("dialog").getByRole("button", { name: bundle.preserve.name }).click();
  await page.getByRole("checkbox").first().click();
  await page.getByRole("checkbox").last().click();
  await capture("form");

  await page
    .getByRole("textbox", { name: "Note" })
    .fill("Bluebells along the whole creek. Heard the first wood thrush of the year.");
  await addPhotos(page, backend.apiUrl, bundle, 5);
  await device.setState({ isStorageFull: true });
  await pressButton(page, "Save visit");
  await page.getByText("without their location").scrollIntoViewIfNeeded();
  await capture("form-save-failed");
  await device.setState({ isStorageFull: false });
  await pressButton(page, "Back");
  await capture("discard-prompt");
  await pressButton(page, "Keep editing");
  await saveVisit(page);
  await capture("detail");
  await pressButton(page, "Delete visit");
  await capture("delete-prompt");
  await pressButton(page, "Cancel");
  await pressButton(page, "View photo 2 of 5");
  await capture("viewer");

  await app.open(`/visits/new?preserveId=${otherBundle.preserve.id}`);
  await page.getByLabel("Date").fill("2026-01-18");
  await page.getByRole("checkbox").first().click();
  await page.getByRole("textbox", { name: "Note" }).fill("Snowshoed to the overlook.");
  await addPhotos(page, backend.apiUrl, otherBundle, 2);
  await saveVisit(page);
  await app.open("/visits");
  await app.goOffline();
  await capture("list");

  await app.open("/visits/new");
  await selectPreserve(page, bundle.preserve.name);
  const timestamp = new Date().toISOString();
  await storeVisits(page, [
    { id: "unreadable" },
    {
      id: "dropped",
      date: timestamp.slice(0, 10),
      preserveId: "dropped",
      preserveName: "Upper Great Egg Harbor River Headwaters and Cedar Swamp Preserve",
      trails: [..."ABCDE"].map((blaze) => ({ ...bundle.trails[0]!, id: blaze, blaze })),
      note: "A long afternoon among the cedars. ".repeat(20),
      photos: [{ localUri: "visits/dropped/lost.jpg", width: 4, height: 3, takenAt: timestamp }],
      walk: null,
      createdAt: timestamp,
      updatedAt: timestamp,
    },
  ]);
  await app.restart("/visits");
  await expect(page.getByText("Photo missing")).toBeVisible();
  await capture("list-with-problems");

  await app.open("/visits/unknown");
  await capture("not-found");
});

test("unreadable storage", async ({ app, capture, page }) => {
  await app.open("/visits");
  await storeVisits(page, [{ id: "unreadable" }]);
  await failStorageReads(page, "sassafras.visit.");
  await app.restart();
  await expect(page.getByText("Your visits could not load")).toBeVisible();
  await capture("load-failed");
});
