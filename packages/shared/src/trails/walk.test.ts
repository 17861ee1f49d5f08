import { createFix, PRESERVE_ID, START_TIME } from "./testing/testBundle";
import { isWalkExpired, summarizeWalk, type WalkProgress } from "./walk";

const walk: WalkProgress = {
  id: "walk",
  preserveId: PRESERVE_ID,
  startedAt: new Date(START_TIME).toISOString(),
  points: [
    { ...createFix(0, 0, 0), startsSection: true },
    { ...createFix(0, 80, 60), startsSection: false },
  ],
  lastActivityAt: START_TIME + 60_000,
};

const createTime = (minutes: number) => new Date(START_TIME + minutes * 60_000);

test("a walk without gaps is complete", () => {
  expect(summarizeWalk(walk, undefined, createTime(1.5))).toMatchObject({
    distanceMeters: 80,
    durationSeconds: 90,
    isPartial: false,
  });
});

test("a walk whose fixes stop before it ends is partial", () => {
  expect(summarizeWalk(walk, undefined, createTime(10)).isPartial).toBe(true);
});

test("a walk that is finished the next day ends at its last fix", () => {
  expect(summarizeWalk(walk, undefined, createTime(24 * 60)).durationSeconds).toBe(60);
});

test("a walk expires six hours after its last fix", () => {
  expect([361, 362].map((minutes) => isWalkExpired(walk, createTime(minutes)))).toEqual([
    false,
    true,
  ]);
});
