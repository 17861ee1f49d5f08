import { CleanupStack } from "./cleanupStack";

test("every action runs in reverse order, also after one fails", async () => {
  const released: string[] = [];
  const cleanup = new CleanupStack();
  cleanup.add(async () => released.push("database"));
  cleanup.add(() => Promise.reject(new Error("Redis is down")));
  cleanup.add(async () => released.push("server"));

  await expect(cleanup.run()).rejects.toThrow("Redis is down");
  expect(released).toEqual(["server", "database"]);
});
