import { fetchBundle } from "../support/content";
import { expect, test } from "../support/fixtures";
import { pressButton, swipeLeft } from "../support/interactions";
import { addPhotos, saveVisit, selectPreserve } from "../support/visitSteps";

test.use({ hasTouch: true });

test("a swipe turns a preserve's carousel to its next photo", async ({ app, backend, page }) => {
  const { photos } = (await fetchBundle(backend.apiUrl)).preserve;
  await app.open("/preserves/heron-run");

  await swipeLeft(page.getByRole("group", { name: /^Photos of/ }));

  await expect(page.getByRole("img", { name: photos[1]!.alt })).toBeInViewport({ ratio: 0.99 });
});

test("a swipe turns the viewer to a visit's next photo", async ({ app, backend, page }) => {
  await app.open("/visits/new");
  await selectPreserve(page, "Heron Run Preserve");
  await addPhotos(page, backend.apiUrl, await fetchBundle(backend.apiUrl), 2);
  await saveVisit(page);
  await pressButton(page, "View photo 1 of 2");

  await swipeLeft(page.getByRole("img", { name: /^Photo 1 at/ }));

  await expect(page.getByText("2 of 2", { exact: true })).toBeVisible();
  await expect(page.getByRole("img", { name: /^Photo 2 at/ })).toBeInViewport({ ratio: 0.99 });
});
