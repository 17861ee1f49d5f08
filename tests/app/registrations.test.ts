import { signOut } from "@sassafras/app/src/services/account/accountCommands";
import { cancelSignUp } from "@sassafras/app/src/services/events/registrationCommands";
import { answerConfirmation } from "@sassafras/app/src/services/prompts";
import { useAccountStore } from "@sassafras/app/src/stores/accountStore";
import { usePromptStore } from "@sassafras/app/src/stores/promptStore";
import { createErrorReply } from "@sassafras/fake-services/apiFake";
import { createTestEvent } from "@sassafras/shared/events/testing/testEvent";
import { waitFor } from "@testing-library/react-native";

import {
  createSignedInPhone,
  getOwnRecords,
  getOwnStates,
  signUp,
  synchronizeAll,
  type EventPhone,
} from "./support/events";
import { dropConnection, serveCaptivePortal } from "./support/testServer";

function cancelOwnRecord() {
  const cancellation = cancelSignUp(getOwnRecords()[0]!);
  answerConfirmation(true);
  return cancellation;
}

function getServerStates({ api }: EventPhone) {
  return api.bookings.registrations.map(({ state }) => state);
}

test("an offline sign-up survives a restart, and is sent with its name on reconnect", async () => {
  const phone = await createSignedInPhone();
  phone.goOffline();
  await signUp();
  await phone.restart();
  expect(getOwnStates()).toEqual(["pending"]);

  phone.goOnline();

  await waitFor(() => expect(getOwnStates()).toEqual(["confirmed"]));
  expect(useAccountStore.getState().profile?.displayName).toBe("Test Visitor");
});

test.each([
  ["a dropped connection", dropConnection],
  ["a captive portal", serveCaptivePortal],
  ["a 429", createErrorReply(429, { code: "rate_limited", message: "Too many tries." })],
  ["a 503", createErrorReply(503, { code: "unavailable", message: "Unavailable." })],
])("%s leaves a sign-up pending", async (_name, handler) => {
  const phone = await createSignedInPhone();
  phone.server.handle("/registrations", handler);

  expect(await signUp()).toMatchObject({ state: "pending" });
});

test("a sign-up whose reply was lost is resent after a backoff, and books once", async () => {
  const phone = await createSignedInPhone();
  phone.server.handle("/registrations", phone.api.handleRequestWithoutReply);
  expect(await signUp()).toMatchObject({ state: "pending" });

  phone.setApiHandler();

  await waitFor(() => expect(getOwnStates()).toEqual(["confirmed"]));
  expect(getServerStates(phone)).toEqual(["confirmed"]);
});

test("a refusal of a queued sign-up sets failed with the reason, and tells the user", async () => {
  const phone = await createSignedInPhone();
  phone.goOffline();
  await signUp();
  phone.api.bookings.getEvent("bird-walk").seatsLeft = 1;

  phone.goOnline();
  await synchronizeAll();

  expect(getOwnRecords()).toMatchObject([{ state: "failed", refusalMessage: "Only 1 seat left" }]);
  expect(usePromptStore.getState().toast?.message).toMatch(/Bird Walk did not go through/);
});

test("a sign-up that cannot be stored is not sent", async () => {
  const phone = await createSignedInPhone();
  phone.controls.setState({ isStorageFull: true });

  await expect(signUp()).rejects.toThrow("full");
  await synchronizeAll();

  expect(getServerStates(phone)).toEqual([]);
});

test("cancelling a pending sign-up that reached the server cancels it there", async () => {
  const phone = await createSignedInPhone();
  phone.server.handle("/registrations", phone.api.handleRequestWithoutReply);
  await signUp();
  phone.goOffline();
  await cancelOwnRecord();

  phone.setApiHandler();
  phone.goOnline();
  await phone.restart();

  expect(getServerStates(phone)).toEqual(["cancelled"]);
  expect(getOwnRecords()).toEqual([]);
});

test("a cancellation made while the sign-up is in flight outlives the reply", async () => {
  const phone = await createSignedInPhone();
  phone.server.handle("/registrations", async (request, response) => {
    phone.setApiHandler();
    void cancelOwnRecord();
    await waitFor(() => expect(getOwnRecords()[0]?.isCancellationPending).toBe(true));
    phone.api.handleRequest(request, response);
  });

  await signUp();

  expect(getServerStates(phone)).toEqual(["cancelled"]);
});

test("a captive portal's 200 does not complete a cancellation", async () => {
  const phone = await createSignedInPhone();
  await signUp();
  phone.setApiHandler(serveCaptivePortal);

  await cancelOwnRecord();

  expect(getOwnRecords()).toMatchObject([{ isCancellationPending: true }]);
});

test("a cancellation that arrives after the start leaves the registration confirmed", async () => {
  const phone = await createSignedInPhone();
  await signUp();
  phone.api.bookings.getEvent("bird-walk").startsAt = "2020-01-01T07:00:00-05:00";

  await cancelOwnRecord();

  expect(getOwnRecords()).toMatchObject([
    {
      state: "confirmed",
      isCancellationPending: false,
      refusalMessage: "This event has already started.",
    },
  ]);
});

test("an offline cancellation is sent before the sign-up that replaces it", async () => {
  const phone = await createSignedInPhone();
  await signUp();
  phone.goOffline();
  await cancelOwnRecord();
  await signUp({ partySize: 1 });

  phone.goOnline();
  await synchronizeAll();

  expect(getOwnRecords()).toMatchObject([{ state: "confirmed", partySize: 1 }]);
});

test("one account neither sees nor sends another's queued sign-up", async () => {
  const phone = await createSignedInPhone();
  phone.goOffline();
  await signUp();
  await signOut();

  phone.goOnline();
  await phone.signIn("other@example.org");
  expect(getOwnRecords()).toEqual([]);
  expect(getServerStates(phone)).toEqual([]);

  await signOut();
  await phone.signIn();
  expect(getOwnStates()).toEqual(["confirmed"]);
});

test("a registration made on another phone replaces a duplicate", async () => {
  const phone = await createSignedInPhone();
  phone.goOffline();
  await signUp();
  const user = { ...useAccountStore.getState().profile!, displayName: "Test Visitor" };
  const id = "7b1e1f0e-5c53-4b0e-9d55-2f3f6f1d9a11";
  phone.api.bookings.register(user, { id, eventId: "bird-walk", partySize: 1 });

  phone.goOnline();
  await synchronizeAll();

  expect(getOwnRecords()).toMatchObject([{ id, state: "confirmed" }]);
});

test("an event id that is published again with no attendees has no registration", async () => {
  const phone = await createSignedInPhone();
  await signUp();
  phone.api.bookings.registrations.length = 0;
  phone.api.bookings.events = [createTestEvent({ startsAt: "2099-05-01T07:00:00-04:00" })];

  await synchronizeAll();

  expect(getOwnRecords()).toEqual([]);
});
