import { withPublishedEdit } from "../support/content";
import {
  bookSeats,
  createEmail,
  getVisibleText,
  increasePartySize,
  signIn,
} from "../support/events";
import { expect, test } from "../support/fixtures";
import { pressButton } from "../support/interactions";

test("check 8: a party of 4 is refused for 3 seats, and a party of 2 is confirmed", async ({
  app,
  backend,
  page,
}) => {
  const email = createEmail();
  await app.open("/events");
  await page.getByRole("button", { name: /^Morning Bird Walk.*3 seats left/ }).click();
  await pressButton(page, "Sign up");
  await signIn(page, backend, email);
  await page.getByLabel("Your name").fill("Test Visitor");

  await increasePartySize(page, 3);
  await pressButton(page, "Sign up");
  await expect(getVisibleText(page, "Only 3 seats left")).toBeVisible();

  await pressButton(page, "Decrease party size");
  await pressButton(page, "Decrease party size");
  await pressButton(page, "Sign up");
  await expect(getVisibleText(page, "Registered")).toBeVisible();
  await expect(getVisibleText(page, "1 seat left")).toBeVisible();
  expect(await backend.runSassafras(["events", "export-attendees", "morning-bird-walk"])).toContain(
    `Test Visitor,${email},,2,,confirmed`,
  );

  await pressButton(page, "Cancel sign-up");
  await pressButton(page, "Yes, cancel");
  await expect(getVisibleText(page, "3 seats left")).toBeVisible();
});

test("check 9: an offline sign-up is pending across a restart, then confirmed", async ({
  app,
  backend,
  page,
}) => {
  await app.open("/events/butterfly-walk/sign-up");
  await signIn(page, backend);
  await app.goOffline();
  await page.getByLabel("Your name").fill("Test Visitor");
  await pressButton(page, "Sign up");
  await expect(getVisibleText(page, "Pending")).toBeVisible();

  await app.restart();
  await expect(getVisibleText(page, "Pending")).toBeVisible();

  await app.goOnline();
  await expect(getVisibleText(page, "Registered")).toBeVisible();
});

test("an offline sign-up fails when the seats are gone, and the waitlist then books it live", async ({
  app,
  backend,
  page,
}) => {
  await app.open("/events/morning-bird-walk/sign-up");
  await signIn(page, backend);
  await app.goOffline();
  await page.getByLabel("Your name").fill("Test Visitor");
  await increasePartySize(page, 1);
  await pressButton(page, "Sign up");
  const cancelOtherParty = await bookSeats(backend, "morning-bird-walk", 3);

  await app.goOnline();
  await expect(getVisibleText(page, "Sign-up failed")).toBeVisible();
  // The event now reads "Full", as does the reason for the refusal.
  await expect(getVisibleText(page, "Full")).toHaveCount(2);
  await pressButton(page, "Try again");
  await pressButton(page, "Join the waitlist");
  await expect(getVisibleText(page, "On the waitlist")).toBeVisible();

  await cancelOtherParty();
  await expect(getVisibleText(page, "Registered")).toBeVisible();

  await app.restart("/account");
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete my account");
  await page.getByRole("tab", { name: "Events" }).click();
  await expect(
    page.getByRole("button", { name: /^Morning Bird Walk.*3 seats left/ }),
  ).toBeVisible();
});

test("seats and a closure arrive live on Preserve detail", async ({ app, backend, page }) => {
  await app.open("/preserves/heron-run");
  await expect(page.getByRole("button", { name: /^Owl Prowl.*16 seats left/ })).toBeVisible();

  const cancelOtherParty = await bookSeats(backend, "owl-prowl", 4);
  await expect(page.getByRole("button", { name: /^Owl Prowl.*12 seats left/ })).toBeVisible();
  await cancelOtherParty();
  await expect(page.getByRole("button", { name: /^Owl Prowl.*16 seats left/ })).toBeVisible();

  const addClosure = (text: string) => `${text}heron-run,Pond Path,closure,A tree is down.,,\n`;
  await withPublishedEdit(backend, "notices.csv", addClosure, () =>
    expect(page.getByText("A tree is down.")).toBeVisible(),
  );
});

/** Daylight saving time starts on March 8, 2099, and ends on November 1. */
const WALK_DATES = ["2099-03-07", "2099-03-08", "2099-10-31", "2099-11-01"];
const WALK_DAYS = [
  "Saturday, March 7",
  "Sunday, March 8",
  "Saturday, October 31",
  "Sunday, November 1",
];

for (const timezoneId of ["America/Los_Angeles", "Asia/Tokyo", "UTC"]) {
  test.describe(`a phone set to ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("shows a 7:00 AM walk at 7:00 AM on both sides of each clock change", async ({
      app,
      backend,
      page,
    }) => {
      const rows = WALK_DATES.map(
        (date) => `walk-${date},teal-landing,Dawn Walk,${date} 07:00,${date} 09:00,10,scheduled,\n`,
      );
      const addWalks = (text: string) => text + rows.join("");

      await withPublishedEdit(backend, "events.csv", addWalks, async () => {
        await app.open("/events?preserveId=teal-landing");
        for (const day of WALK_DAYS) {
          const card = page.getByRole("button", { name: `Dawn Walk, ${day}, 2099, 7:00 AM ET` });
          await expect(card).toContainText(`${day.slice(0, 3)} 7:00 AM ET`);
        }
        await page.getByRole("button", { name: "Dawn Walk, Sunday, March 8" }).click();
        await expect(getVisibleText(page, "7:00 AM ET – 9:00 AM ET")).toBeVisible();
      });
    });
  });
}
