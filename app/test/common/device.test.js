import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { Platform } from "react-native";
import { DateField } from "../../src/components";
import { todayIn } from "../../src/helpers/dates";
import { html, printDocument } from "../../src/helpers/print";

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));

afterEach(() => jest.useRealTimers());

test.each([
  [0, 15],
  [23, 45],
])("the phone's date picker keeps a day picked at %i:%i", (hour, minute) => {
  const onChange = jest.fn();
  render(<DateField label="Due" value="2027-03-01" onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: "Due: 1 Mar 2027" }));
  const picker =
    Platform.OS === "ios"
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker.value.getDate()).toBe(1);
  act(() => picker.onValueChange({}, new Date(2027, 2, 28, hour, minute)));
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }));
  expect(onChange.mock.calls).toEqual([["2027-03-28"]]);
});

test("today is the organisation's, wherever the phone is", () => {
  jest.useFakeTimers({ now: new Date("2027-01-01T03:00:00Z") });
  expect(["America/Bogota", "Europe/Madrid"].map(todayIn)).toEqual(["2026-12-31", "2027-01-01"]);
});

test("what people typed stays text on paper", async () => {
  const typed = `<img src=x onerror="alert(1)">`;
  await printDocument({
    title: typed,
    body: html`<ul>
      ${[typed].map((text) => html`<li title="${text}">${text}</li>`)}
    </ul>`,
  });
  const [{ html: page }] = printAsync.mock.lastCall;
  expect(page).toContain('<li title="&#60;img src=x onerror=&#34;');
  expect(page).not.toContain("<img");
});

test("closing the print dialog is not a failure", async () => {
  const print = (code) => {
    printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
    return printDocument({ title: "", body: html`` });
  };
  await expect(print("ERR_PRINT_INCOMPLETE")).resolves.toBeUndefined();
  await expect(print("ERR_NO_PRINTABLE_CONTENT")).rejects.toThrow();
});
