import { findZipLocation, parseZip } from "./zip";

test.each(["1234", "123456", "1234a", "19101-1234", "19 101", ""])("%j is not a zip", (input) => {
  expect(parseZip(input)).toBeNull();
});

test("surrounding spaces are ignored", () => {
  expect(parseZip(" 19101 ")).toBe("19101");
});

test("a leading zero is kept", () => {
  expect(parseZip("08332")).toBe("08332");
});

test("a zip is matched only at the start of a line", () => {
  const table = "\n00001,39.08332,-75.1,First,PA\n08332,39.4,-75.2,Second,NJ\n";

  expect(findZipLocation(table, "08332")).toEqual({ lat: 39.4, lng: -75.2, label: "Second, NJ" });
});
