import { expect, test } from "../support/fixtures";

// The panel needs a desktop window, its service worker, and no emulated color scheme.
test.use({ viewport: { width: 1280, height: 900 }, serviceWorkers: "allow", colorScheme: null });

test("one click in the panel opens a trail map with the position on it", async ({ app, page }) => {
  await app.open("/saved");
  await page.getByRole("combobox", { name: /^Preserve/ }).selectOption("heron-run");
  await page.getByRole("combobox", { name: /^Trail/ }).selectOption({ label: "Creek Trail" });
  await page.getByRole("button", { name: "Walk this trail" }).click();

  const phone = page.frameLocator("iframe");
  await expect(phone.getByRole("img", { name: "Your position" })).toBeVisible();
  await expect(phone.getByText("Heron Run").first()).toBeVisible();
});

test("the panel's offline mode makes requests to the server fail", async ({
  app,
  backend,
  page,
}) => {
  await app.open("/saved");
  const isServerReachable = () =>
    page.frames()[1]!.evaluate(
      (url) =>
        fetch(url).then(
          (response) => response.ok,
          () => false,
        ),
      `${backend.apiUrl}/health`,
    );

  await page.getByRole("button", { name: "Offline" }).click();
  await expect.poll(isServerReachable).toBe(false);
  await page.getByRole("button", { name: "Wi-Fi" }).click();
  await expect.poll(isServerReachable).toBe(true);
});
