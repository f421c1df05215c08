import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Modal } from "react-native";
import { SelectField, Sheet } from "../../src/components";

const options = ["Warehouse", "Workshop"].map((label) => ({ value: label, label }));

function Filters({ onClose }) {
  const [areas, setAreas] = useState([]);
  return (
    <Sheet title="Filters" onClose={onClose}>
      <SelectField multiple label="Areas" options={options} value={areas} onChange={setAreas} />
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
