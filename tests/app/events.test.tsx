import { createErrorReply } from "@sassafras/fake-services/apiFake";
import { createTestEvent } from "@sassafras/shared/events/testing/testEvent";
import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  createEventPhone,
  createSignedInPhone,
  EMAIL,
  signUp,
  synchronizeAll,
  type EventPhone,
} from "./support/events";
import { pressButton } from "./support/interactions";
import { openApp } from "./support/openApp";
import { dropConnection, hangRequest } from "./support/testServer";

const FORM_PATH = "/events/bird-walk/sign-up";

async function openScreen(phone: EventPhone, path: string) {
  await openApp(phone, path);
  await act(synchronizeAll);
}

async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function requestCode() {
  await typeText("Email", ` ${EMAIL} `);
  await pressButton("Send code");
}

async function enterCode({ api }: EventPhone) {
  await screen.findByLabelText("6-digit code");
  await typeText("6-digit code", `Your code is ${api.accounts.getCodes(EMAIL)[0]}.`);
}

test("the list is readable offline, and filters to one preserve", async () => {
  const owlProwl = createTestEvent({ id: "owls", title: "Owl Prowl", preserveId: "elm-run" });
  const phone = await createEventPhone([createTestEvent(), owlProwl]);
  (await openApp(phone, "/events")).unmount();
  await synchronizeAll();
  phone.goOffline();
  await openScreen(phone, "/events");
  expect(screen.getByRole("button", { name: /^Bird Walk.*Oak Hill, 3 seats left/ })).toBeTruthy();

  await pressButton(/^All preserves/);
  await pressButton("Elm Run, 1 event");

  expect(screen.getByText("Owl Prowl")).toBeTruthy();
  expect(screen.queryByText("Bird Walk")).toBeNull();
});

test("Preserve detail leads to all of that preserve's events", async () => {
  const walks = ["a", "b", "c", "d"].map((id) => createTestEvent({ id }));
  await openScreen(await createEventPhone(walks), "/preserves/oak-hill");

  await pressButton("See all 4 events");

  expect(screen.getByRole("button", { name: "Oak Hill, choose a preserve" })).toBeTruthy();
});

test("a guest signs in with a pasted code, also after a resend, and reaches the form", async () => {
  const phone = await createEventPhone();
  await openScreen(phone, "/events/bird-walk");
  await pressButton("Sign up");
  await requestCode();
  await pressButton("Resend code");
  await screen.findByText(/A new code is on its way/);

  await enterCode(phone);

  expect(await screen.findByText("Party size")).toBeTruthy();
  await act(synchronizeAll);
});

test.each([
  ["an unreachable server", dropConnection, "Connection needed to sign in"],
  ["a refusal", createErrorReply(502, { code: "mail_failed", message: "No mail." }), "No mail."],
])("sign-in shows %s beside the field", async (_name, handler, expectedError) => {
  const phone = await createEventPhone();
  phone.server.handle("/auth/", handler);
  await openScreen(phone, "/sign-in");

  await requestCode();

  expect(await screen.findByText(expectedError)).toBeTruthy();
});

test("a party that does not fit is refused before any request, and may join the waitlist", async () => {
  const phone = await createSignedInPhone([createTestEvent({ seatsLeft: 1 })]);
  await openScreen(phone, FORM_PATH);
  await typeText("Your name", "Test Visitor");
  await pressButton("Increase party size");
  phone.server.requests.length = 0;

  await pressButton("Sign up");
  expect(screen.getByText("Only 1 seat left")).toBeTruthy();
  expect(phone.server.requests).toEqual([]);

  await pressButton("Join the waitlist instead");
  expect(await screen.findByText("On the waitlist")).toBeTruthy();
});

test("the server's refusal appears in the form, which keeps its input", async () => {
  const phone = await createSignedInPhone();
  await openScreen(phone, FORM_PATH);
  await typeText("Your name", "Test Visitor");
  await typeText("Notes", "We have binoculars.");
  phone.api.bookings.getEvent("bird-walk").status = "cancelled";

  await pressButton("Sign up");

  expect(await screen.findByText("Event cancelled")).toBeTruthy();
  expect(screen.getByDisplayValue("We have binoculars.")).toBeTruthy();
});

test("leaving the form with typed text asks first", async () => {
  await openScreen(await createSignedInPhone(), FORM_PATH);
  await typeText("Notes", "We have binoculars.");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.getByDisplayValue("We have binoculars.")).toBeTruthy();
});

test("a link to the form of an event with a registration opens the event", async () => {
  const phone = await createSignedInPhone();
  await signUp();

  await openScreen(phone, FORM_PATH);

  expect(screen.getByText("Registered")).toBeTruthy();
  expect(screen.queryByText("Party size")).toBeNull();
});

test("a request that hangs closes the form on Pending", async () => {
  const phone = await createSignedInPhone();
  await openScreen(phone, FORM_PATH);
  await typeText("Your name", "Test Visitor");
  phone.server.handle("/registrations", hangRequest);

  await pressButton("Sign up");

  expect(await screen.findByText("Pending")).toBeTruthy();
});

test("a 401 keeps the sign-up pending and prompts sign-in, which then sends it", async () => {
  const phone = await createSignedInPhone();
  phone.api.accounts.profilesByToken.clear();
  await signUp();
  await openScreen(phone, "/events/bird-walk");
  expect(screen.getByText("Pending")).toBeTruthy();

  await pressButton("Sign in");
  await pressButton("Send code");
  await enterCode(phone);

  expect(await screen.findByText("Registered")).toBeTruthy();
  await act(synchronizeAll);
});

test("My sign-ups keeps a cancelled event that has left the feed", async () => {
  const phone = await createSignedInPhone();
  await signUp();
  phone.api.bookings.getEvent("bird-walk").status = "cancelled";
  await synchronizeAll();
  phone.api.bookings.events = [];
  await synchronizeAll();

  await openScreen(phone, "/account");
  await pressButton(/^My sign-ups/);

  expect(screen.getByRole("button", { name: /^Bird Walk.*Event cancelled$/ })).toBeTruthy();
});

test("Add to calendar passes the event's times and preserve", async () => {
  const event = createTestEvent();
  const phone = await createEventPhone([event]);
  await openScreen(phone, "/events/bird-walk");

  await pressButton("Add to calendar");

  expect(phone.controls.getState().calendarEntries).toEqual([
    {
      title: "Bird Walk",
      startsAt: new Date(event.startsAt),
      endsAt: new Date(event.endsAt),
      location: expect.stringMatching(/^Oak Hill, PA/),
      notes: "Meet at the kiosk.",
    },
  ]);
});

test("the Account tab changes the display name", async () => {
  const phone = await createSignedInPhone();
  await openScreen(phone, "/account");

  await pressButton("Edit name");
  await typeText("Your name", " Test Visitor ");
  await pressButton("Save");

  expect(await screen.findByText("Test Visitor")).toBeTruthy();
  expect(phone.api.accounts.profilesByEmail.get(EMAIL)?.displayName).toBe("Test Visitor");
});

test("the Account tab shows the email, and signs out after confirmation", async () => {
  await openScreen(await createSignedInPhone(), "/account");
  expect(screen.getByText(EMAIL)).toBeTruthy();

  await pressButton("Sign out");
  await pressButton("Yes, sign out");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeTruthy();
  await act(synchronizeAll);
});

test("two presses of Sign up before the next render send one registration", async () => {
  const phone = await createSignedInPhone();
  await openScreen(phone, FORM_PATH);
  await typeText("Your name", "Test Visitor");
  const button = screen.getByRole("button", { name: "Sign up" });
  const writeSpy = jest.spyOn(phone.adapters.keyValueStorage, "setItem");

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await act(synchronizeAll);

  const keys = writeSpy.mock.calls.map(([key]) => key);
  expect(new Set(keys.filter((key) => key.startsWith("sassafras.registration."))).size).toBe(1);
});
