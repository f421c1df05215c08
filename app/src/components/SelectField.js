import { useState } from "react";
import { OptionSheet } from "./OptionSheet";
import { PickerBox } from "./PickerBox";

/** `valueLabel` names a chosen value that is not among the options. */
export function SelectField({
  options,
  value,
  valueLabel,
  onChange,
  multiple,
  searchable,
  onSearch,
  ...box
}) {
  const [open, setOpen] = useState(false);
  const chosen = options.filter((option) =>
    multiple ? value.includes(option.value) : option.value === value,
  );
  return (
    <>
      <PickerBox
        {...box}
        icon="chevron-down"
        text={chosen.map((option) => option.label).join(", ") || valueLabel}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={box.label}
          onClose={() => setOpen(false)}
          {...{ options, value, onChange, multiple, searchable, onSearch }}
        />
      )}
    </>
  );
}
