import { getDeviceDate } from "../time/easternTime";
import { formatVisitDate } from "./format";

declare const setDeviceTimeZone: (timeZone: string) => void;

test.each(["Pacific/Pago_Pago", "America/New_York", "UTC", "Pacific/Kiritimati"])(
  "a visit dated March 1 stays March 1 in %s",
  (timeZone) => {
    setDeviceTimeZone(timeZone);

    expect(formatVisitDate("2027-03-01", "2027-05-01")).toBe("Mon, Mar 1");
  },
);

test("a visit logged late on March 1 is dated March 1, not by UTC", () => {
  setDeviceTimeZone("America/New_York");

  expect(getDeviceDate(new Date("2027-03-01T23:30:00-05:00"))).toBe("2027-03-01");
});

test("a date in another year names the year", () => {
  expect(formatVisitDate("2026-03-01", "2027-05-01")).toBe("Sun, Mar 1, 2026");
});
