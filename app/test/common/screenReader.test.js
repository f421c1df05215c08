import BottomSheet from "@gorhom/bottom-sheet";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { Dialog, Sheet, TextField } from "../../src/components";

test("a field's error is part of its hint, and is spoken where there are no live regions", () => {
  const speak = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions");
  render(<TextField label="Reason" help="One line." error="Fill this in." />);
  expect(screen.getByLabelText("Reason").props.accessibilityHint).toBe("Fill this in. One line.");
  const spoken = speak.mock.calls.map(([words]) => words);
  expect(spoken).toEqual(Platform.OS === "ios" ? ["Fill this in."] : []);
});

test("VoiceOver's gesture for going back closes a dialog", () => {
  const onClose = jest.fn();
  render(<Dialog title="Reject?" onClose={onClose} />);
  fireEvent(screen.getByText("Reject?"), "accessibilityEscape");
  expect(onClose).toHaveBeenCalled();
});

test("a sheet's handle and background are not controls", () => {
  render(<Sheet title="Filters" />);
  const { handleComponent: Handle, backgroundComponent: Background } =
    screen.UNSAFE_getByType(BottomSheet).props;
  for (const part of [<Handle key="handle" />, <Background key="background" />]) {
    expect(render(part).toJSON().props.accessible).toBeUndefined();
  }
});
