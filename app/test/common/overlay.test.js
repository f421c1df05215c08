import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { useState } from "react";
import { Modal } from "react-native";
import { SelectField, Sheet, toast } from "../../src/components";
import { Toasts } from "../../src/components/Toasts";

const options = ["Warehouse", "Workshop"].map((label) => ({ value: label, label }));

function Filters({ onClose, searchable }) {
  const [areas, setAreas] = useState([]);
  return (
    <Sheet title="Filters" onClose={onClose}>
      <SelectField
        multiple
        searchable={searchable}
        label="Areas"
        options={options}
        value={areas}
        onChange={setAreas}
      />
    </Sheet>
  );
}

test("a sheet opened from a sheet shares its window, and Android's back closes the top one", () => {
  const onClose = jest.fn();
  const goBack = () => fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  render(<Filters onClose={onClose} />);
  fireEvent.press(screen.getByRole("button", { name: "Areas: Choose" }));
  for (const { label } of options) fireEvent.press(screen.getByRole("checkbox", { name: label }));
  expect(screen.queryByRole("heading", { name: "Filters" })).toBeNull();

  goBack();
  expect(screen.getByRole("button", { name: "Areas: Warehouse, Workshop" })).toBeTruthy();
  expect(onClose).not.toHaveBeenCalled();
  goBack();
  expect(onClose).toHaveBeenCalled();
});

test("a sheet over a sheet can be searched", () => {
  render(<Filters searchable />);
  fireEvent.press(screen.getByRole("button", { name: "Areas: Choose" }));
  fireEvent.changeText(screen.getByLabelText("Search"), "shop");
  expect(screen.getByLabelText("Search")).toHaveDisplayValue("shop");
  expect(screen.getByRole("checkbox")).toHaveAccessibleName(/Workshop/);
});

test("a toast shows over an open sheet, and outlasts it", () => {
  const app = (visible) => (
    <>
      <Toasts />
      <Sheet title="Filters" visible={visible} />
    </>
  );
  render(app(true));
  act(() => toast.error("Not saved"));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Not saved")).toBeTruthy();
  screen.rerender(app(false));
  expect(screen.getByText("Not saved")).toBeTruthy();
});
