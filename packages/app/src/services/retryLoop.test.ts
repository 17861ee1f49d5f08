import { AppState } from "react-native";

import { useNetworkStore } from "../stores/networkStore";
import { startRetryLoop } from "./retryLoop";

async function startLoop(task: jest.Mock) {
  const loop = startRetryLoop(task);
  await jest.advanceTimersByTimeAsync(0);
  return loop;
}

beforeEach(() => {
  jest.useFakeTimers();
  useNetworkStore.setState({ connectionType: "wifi" });
});

test("a failing task is retried after 2, 4 and 8 seconds", async () => {
  const task = jest.fn().mockRejectedValue(new Error("timeout"));
  const loop = await startLoop(task);

  await jest.advanceTimersByTimeAsync(13_999);
  expect(task).toHaveBeenCalledTimes(3);
  await jest.advanceTimersByTimeAsync(1);
  expect(task).toHaveBeenCalledTimes(4);
  loop.stop();
});

test("a failing task is not retried without a connection", async () => {
  useNetworkStore.setState({ connectionType: "none" });
  const task = jest.fn().mockRejectedValue(new Error("offline"));
  const loop = await startLoop(task);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(task).toHaveBeenCalledTimes(1);
  loop.stop();
});

test("the task runs again on return to the foreground", async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const loop = await startLoop(task);

  jest.mocked(AppState.addEventListener).mock.lastCall![1]("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(task).toHaveBeenCalledTimes(2);
  loop.stop();
});

test("requests during a run are merged into one run after it", async () => {
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 1000)));
  const loop = await startLoop(task);

  void loop.run();
  void loop.run();
  await jest.advanceTimersByTimeAsync(999);
  expect(task).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(task).toHaveBeenCalledTimes(2);
  loop.stop();
});
