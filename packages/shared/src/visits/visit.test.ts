import { createVisitFormSchema, type VisitFields } from "./visit";

const photo = { localUri: "visits/a/b.jpg", width: 4, height: 3, takenAt: "2027-03-01T12:00:00Z" };
const validFields: VisitFields = {
  date: "2027-03-01",
  preserveId: "heron-run",
  preserveName: "Heron Run Preserve",
  trails: [],
  note: "",
  photos: [],
  walk: null,
};

test.each<[string, Partial<VisitFields>, boolean]>([
  ["today's date", {}, true],
  ["tomorrow's date", { date: "2027-03-02" }, false],
  ["a date that does not exist", { date: "2027-02-30" }, false],
  ["no preserve", { preserveId: "" }, false],
  ["a note of 1,000 emoji", { note: "🌲".repeat(1000) }, true],
  ["a note of 1,001 characters", { note: "a".repeat(1001) }, false],
  ["10 photos", { photos: Array(10).fill(photo) }, true],
  ["11 photos", { photos: Array(11).fill(photo) }, false],
])("the form's validity with %s", (_name, changes, expected) => {
  const result = createVisitFormSchema("2027-03-01").safeParse({ ...validFields, ...changes });
  expect(result.success).toBe(expected);
});
