import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, FormScreen, TextField, toast } from "../../../components";
import { typedNumber } from "../../../helpers/numbers";
import { useForm } from "../../../hooks/useForm";

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/**
 * A screen of numbers, each of which may be empty. `wordsOf(name)` gives a field's label and help,
 * `onSave` is as `onSubmit` of `useForm`, and `children` go above the fields.
 */
export function NumbersForm({ title, schema, numbers, decimal, wordsOf, onSave, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    schema,
    record: mapValues(numbers, (number) => String(number ?? "")),
    toInput: (values) => mapValues(values, (text) => typedNumber(text, { decimal })),
    async onSubmit(changes, whole) {
      await onSave(changes, whole);
      toast.success(t("saved"));
      navigation.goBack();
    },
  });
  return (
    <FormScreen {...{ title, form }} submitLabel={t("save")}>
      {children}
      <Card style={{ gap: 14 }}>
        {Object.keys(numbers).map((name) => (
          <TextField
            key={name}
            inputMode={decimal ? "decimal" : "numeric"}
            {...wordsOf(name)}
            {...form.field(name)}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
