import { withPublishedEdit } from "../support/content";
import {
  bookSeats,
  createEmail,
  getVisibleText,
  increasePartySize,
  requestCode,
  signIn,
} from "../support/events";
import { expect, test } from "../support/fixtures";
import { pressButton } from "../support/interactions";

test("browsing", async ({ app, capture, page }) => {
  await app.open("/events");
  await expect(page.getByRole("button", { name: /^Morning Bird Walk.*Heron Run/ })).toBeVisible();
  await capture("list");

  await page.getByRole("button", { name: /^All preserves/ }).click();
  await capture("preserve-filter");
  await page
    .getByRole("button", { name: /No upcoming events/ })
    .first()
    .click();
  await capture("no-events");
  await page.getByRole("checkbox", { name: "My sign-ups" }).click();
  await capture("sign-ups-guest");

  for (const [eventId, name] of [
    ["morning-bird-walk", "detail"],
    ["stargazing-evening", "detail-full"],
    ["salt-marsh-walk", "detail-cancelled"],
    ["no-such-event", "detail-not-found"],
  ] as const) {
    await app.restart(`/events/${eventId}`);
    await capture(name);
  }

  await app.restart("/preserves/heron-run");
  await page.getByRole("button", { name: /^Owl Prowl/ }).scrollIntoViewIfNeeded();
  await capture("upcoming-events");
});

test("loading", async ({ app, capture, page }) => {
  await app.hangRequests();
  await app.open("/events");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture("loading");

  await app.goOffline();
  await expect(page.getByText("Events could not load")).toBeVisible();
  await capture("load-failed");
});

test("account", async ({ app, backend, capture, page }) => {
  const email = createEmail();
  await app.open("/account");
  await expect(page.getByRole("button", { name: /^About ./ })).toBeVisible();
  await capture("account-guest");

  await pressButton(page, "Sign in");
  await capture("sign-in-email");
  await app.goOffline();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await pressButton(page, "Send code");
  await expect(page.getByText("Connection needed to sign in")).toBeVisible();
  await capture("sign-in-offline");

  await app.goOnline();
  await requestCode(page, email);
  const code = await backend.readSignInCode(email);
  await page.getByLabel("6-digit code").fill(code === "123456" ? "654321" : "123456");
  await expect(page.getByText("That code is wrong")).toBeVisible();
  await capture("sign-in-wrong-code");

  await page.getByLabel("6-digit code").fill(code);
  await pressButton(page, "Edit name");
  await page.getByLabel("Your name").fill("Sample Visitor");
  await capture("edit-name");
  await pressButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  await capture("account");

  await pressButton(page, "Delete account");
  await capture("delete-account");
});

test("signing up", async ({ app, backend, capture, page }) => {
  await app.open("/events/morning-bird-walk/sign-up");
  await signIn(page, backend);
  await capture("form");
  await page.getByLabel("Your name").fill("Sample Visitor");
  await page.getByLabel("Notes").fill("One of us uses a walking pole.");
  await increasePartySize(page, 3);
  await capture("form-too-many");

  await pressButton(page, "Decrease party size");
  await app.goOffline();
  await capture("form-offline");
  await pressButton(page, "Sign up");
  await expect(getVisibleText(page, "Pending")).toBeVisible();
  await capture("detail-pending");

  const cancelOtherParty = await bookSeats(backend, "morning-bird-walk", 1);
  await app.goOnline();
  await expect(getVisibleText(page, "2 seats left")).toBeVisible();
  await capture("detail-failed");

  await pressButton(page, "Try again");
  await pressButton(page, "Decrease party size");
  await pressButton(page, "Sign up");
  await expect(getVisibleText(page, "Registered")).toBeVisible();
  await cancelOtherParty();
  await capture("detail-registered");

  await app.restart("/events/stargazing-evening/sign-up");
  await capture("form-waitlist");
  await pressButton(page, "Join the waitlist");
  await expect(getVisibleText(page, "On the waitlist")).toBeVisible();
  await capture("detail-waitlisted");

  await app.goOffline();
  await app.restart("/events?view=sign-ups");
  await capture("sign-ups-offline");

  await app.goOnline();
  await app.restart("/account");
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete my account");
  await expect(page.getByText("Your account was deleted")).toBeVisible();
});

test("expired session", async ({ app, backend, capture, page }) => {
  await app.open("/events/owl-prowl/sign-up");
  await signIn(page, backend);
  await page.route(`${backend.apiUrl}/account`, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: "Bearer expired" } }),
  );
  await page.getByLabel("Your name").fill("Sample Visitor");
  await pressButton(page, "Sign up");
  await expect(page.getByText("Your session has ended.")).toBeVisible();
  await capture("detail-session-expired");
});

test("long text", async ({ app, backend, capture, page }) => {
  const title = "Spring Ephemerals, Vernal Pools and Salamanders: A Slow Family Walk for Beginners";
  const renameEvent = (text: string) => text.replace("Morning Bird Walk", `"${title}"`);
  await withPublishedEdit(backend, "events.csv", renameEvent, async () => {
    await app.open("/events?preserveId=heron-run");
    await expect(page.getByRole("button", { name: /^Heron Run Preserve/ })).toBeVisible();
    await capture("list-long-text");
    await page.getByRole("button", { name: title }).click();
    await capture("detail-long-text");
  });
});
