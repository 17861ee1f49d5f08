import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DeviceDatePicker } from "./DeviceDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns what the library receives: an inline view on iOS, and a dialog on Android. */
function openPicker(onChange = jest.fn()) {
  render(
    <DeviceDatePicker
      accessibilityLabel="Date"
      value="2027-03-01"
      maximumDate="2027-03-05"
      onChange={onChange}
    />,
  );
  if (Platform.OS === "ios") return (DateTimePicker as jest.Mock).mock.lastCall[0];
  fireEvent.press(screen.getByRole("button", { name: "Date, Monday, March 1, 2027" }));
  return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

test("the picker shows the date in local time, and allows all of the last day", () => {
  expect(openPicker()).toMatchObject({
    mode: "date",
    value: new Date(2027, 2, 1, 12),
    maximumDate: new Date(2027, 2, 5, 23, 59),
  });
});

test.each([0, 23])("a selection at local hour %i keeps its calendar date", (hour) => {
  const onChange = jest.fn();
  openPicker(onChange).onValueChange({}, new Date(2027, 2, 2, hour));
  expect(onChange).toHaveBeenCalledWith("2027-03-02");
});
