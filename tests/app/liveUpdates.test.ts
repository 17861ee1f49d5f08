import { useEventStore } from "@sassafras/app/src/stores/eventStore";
import { useFeedStore } from "@sassafras/app/src/stores/feedStore";
import { usePromptStore } from "@sassafras/app/src/stores/promptStore";
import { createTestEvent } from "@sassafras/shared/events/testing/testEvent";
import { waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { createBundle } from "./support/bundles";
import { createEventPhone, createSignedInPhone, getOwnStates, signUp } from "./support/events";
import { FakeWebSocket } from "./support/webSocket";

const addAppStateListener = jest.mocked(AppState.addEventListener);

beforeEach(() => {
  addAppStateListener.mockClear();
  AppState.currentState = "active";
});

function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  addAppStateListener.mock.calls.forEach(([, listener]) => listener(appState));
}

function getSocket() {
  return FakeWebSocket.instances.at(-1)!;
}

function getFirstEvent() {
  return useEventStore.getState().list?.data.events[0];
}

function getPreserveNames() {
  return useFeedStore.getState().bundles.map(({ preserve }) => preserve.name);
}

async function launchPhone() {
  const phone = await createEventPhone();
  await phone.restart();
  await waitFor(() => expect(getPreserveNames()).toHaveLength(2));
  return phone;
}

test("a seats message changes the count at once, and an unknown message changes nothing", async () => {
  const phone = await launchPhone();

  getSocket().receive({ type: "seats", eventId: "bird-walk", seatsLeft: 1 });
  getSocket().receive('{"type":"weather"}');
  getSocket().receive("<html>");

  expect(getSocket().url).toBe(`${phone.server.url.replace("http", "ws")}/live`);
  expect(getFirstEvent()?.seatsLeft).toBe(1);
});

test("an events message refreshes the list", async () => {
  const phone = await launchPhone();
  phone.api.bookings.getEvent("bird-walk").status = "cancelled";

  getSocket().receive({ type: "events" });

  await waitFor(() => expect(getFirstEvent()?.status).toBe("cancelled"));
});

test.each([
  ["a release message", (socket: FakeWebSocket) => socket.receive({ type: "release" })],
  ["opening the socket", (socket: FakeWebSocket) => socket.open()],
])("%s refreshes the feed", async (_name, triggerRefresh) => {
  const phone = await launchPhone();
  phone.server.publish({ bundles: [createBundle("Ash Grove")] });

  triggerRefresh(getSocket());

  await waitFor(() => expect(getPreserveNames()).toEqual(["Ash Grove"]));
});

test("a seats message reveals a promotion from the waitlist", async () => {
  const event = createTestEvent({ seatsLeft: 0 });
  const phone = await createSignedInPhone([event]);
  await signUp({ joinWaitlist: true });
  event.seatsLeft = 3;
  phone.api.bookings.allocateSeats(event);

  getSocket().receive({ type: "seats", eventId: event.id, seatsLeft: event.seatsLeft });

  await waitFor(() => expect(getOwnStates()).toEqual(["confirmed"]));
  expect(usePromptStore.getState().toast?.message).toBe("You have seats at Bird Walk.");
});

test("polling reveals a promotion that changes no seat count", async () => {
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
  const phone = await createSignedInPhone([createTestEvent({ seatsLeft: 0 })]);
  const [poll] = setIntervalSpy.mock.calls.find(([, intervalMs]) => intervalMs === 30_000)!;
  setIntervalSpy.mockRestore();
  await signUp({ joinWaitlist: true });
  phone.api.bookings.registrations[0]!.state = "confirmed";

  poll();

  await waitFor(() => expect(getOwnStates()).toEqual(["confirmed"]));
});

test("the socket closes in the background, and a new one opens in the foreground", async () => {
  await launchPhone();

  setAppState("background");
  expect(getSocket().isClosed).toBe(true);

  setAppState("active");
  await waitFor(() => expect(getSocket().isClosed).toBe(false));
  expect(FakeWebSocket.instances).toHaveLength(2);
});

test("a lost connection is opened again", async () => {
  await launchPhone();
  getSocket().open();

  getSocket().close();

  await waitFor(() => expect(getSocket().isClosed).toBe(false));
});
