import { fetchBundle } from "../support/content";
import { expect, test } from "../support/fixtures";
import { addPhotos, saveVisit, selectPreserve } from "../support/visitSteps";

const EMPTY_TEXT = "No visits yet — log your first walk.";

test("check 10: a visit with 2 photos is created, edited and deleted offline", async ({
  app,
  backend,
  device,
  page,
}) => {
  const bundle = await fetchBundle(backend.apiUrl);
  const listVisitFiles = async () =>
    (await device.listFiles()).filter((path) => path.startsWith("visits/"));
  await app.open("/visits");
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();

  await page.getByRole("button", { name: "Log visit" }).click();
  await selectPreserve(page, bundle.preserve.name);
  await app.goOffline();
  await page.getByRole("checkbox", { name: bundle.trails[0]!.name }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Bluebells by the creek.");
  await addPhotos(page, backend.apiUrl, bundle, 2);
  await saveVisit(page);
  await expect(page.getByRole("button", { name: /^View photo/ })).toHaveCount(2);
  expect(await listVisitFiles()).toHaveLength(4);

  await page.getByRole("button", { name: "Edit visit" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Heard a wood thrush.");
  await saveVisit(page);
  await expect(page.getByText("Heard a wood thrush.").filter({ visible: true })).toBeVisible();

  await page.getByRole("button", { name: "Delete visit" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  expect(await listVisitFiles()).toEqual([]);
});

test.describe("on a phone 10 hours behind UTC", () => {
  test.use({ timezoneId: "Pacific/Honolulu" });

  test("check 11: Share passes the image and a caption with the preserve and the date", async ({
    app,
    backend,
    page,
  }) => {
    const bundle = await fetchBundle(backend.apiUrl);
    await app.open("/visits/new");
    await selectPreserve(page, bundle.preserve.name);
    await page.getByLabel("Date").fill("2026-03-01");
    await addPhotos(page, backend.apiUrl, bundle, 2);
    await saveVisit(page);

    // Every file has a new URI after a restart, as when iOS moves the document directory.
    await app.restart("/visits");
    await page.getByRole("button", { name: "View photo 1 of 2" }).click();
    await page.getByRole("button", { name: "Next photo" }).click();
    await expect(page.getByText("2 of 2", { exact: true })).toBeVisible();
    const viewedUri = await page.getByRole("img", { name: /^Photo 2 at/ }).getAttribute("src");
    await page.getByRole("button", { name: "Share photo", exact: true }).click();

    const sheet = page.getByRole("dialog", { name: "Share sheet" });
    await expect(sheet).toContainText(`At ${bundle.preserve.name}, March 1, 2026`);
    await expect(sheet.getByRole("img")).toHaveAttribute("src", viewedUri!);
    await expect(sheet.getByRole("img")).not.toHaveJSProperty("naturalWidth", 0);
  });
});
