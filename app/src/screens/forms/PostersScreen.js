import { formsForStaff } from "@osr/domain/form-choice";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  EmptyState,
  QueryState,
  RowGroup,
  Screen,
  SelectField,
  Text,
  toast,
} from "../../components";
import { useAreas } from "../../features/areas";
import { useTemplates } from "../../features/forms";
import { GuestSwitch, PosterRow, printPosters, usePosterKeys } from "../../features/posters";
import { isLocalOnly } from "../../helpers/server";
import { useMe } from "../../hooks/useMe";
import { useSession } from "../../hooks/useSession";

export default function PostersScreen({ navigation }) {
  const { t } = useTranslation("forms");
  const { server } = useSession();
  const { org } = useMe();
  const query = useAreas();
  const areas = query.data?.filter(({ active }) => active) ?? [];
  const templates = formsForStaff(useTemplates().data ?? []);
  const forms = templates.map(({ id, title }) => ({ value: id, label: title }));
  const [templateId, setTemplateId] = useState(null);
  const { keys, keysFor } = usePosterKeys();
  const target = { server, keys, form: templates.find(({ id }) => id === templateId) };
  const print = (chosen) =>
    keysFor(chosen)
      .then((keys) => printPosters({ ...target, keys }, org, chosen))
      .catch(toast.error);
  const printAll = (
    <Button grow icon="print" label={t("posters.printAll")} onPress={() => print(areas)} />
  );
  return (
    <Screen title={t("posters.title")} footer={areas.length > 0 && printAll}>
      <Text color="muted">{t("posters.intro")}</Text>
      {isLocalOnly(server) && (
        <Banner
          tone="amber"
          icon="warning"
          title={t("posters.localTitle")}
          message={t("posters.localMessage", { server })}
        />
      )}
      <GuestSwitch />
      <SelectField
        label={t("posters.opens")}
        options={[{ value: null, label: t("posters.anyForm") }, ...forms]}
        value={target.form?.id ?? null}
        onChange={setTemplateId}
      />
      <QueryState query={query}>
        {() =>
          areas.length === 0 ? (
            <EmptyState
              icon="qr-code"
              title={t("posters.empty")}
              message={t("posters.emptyHelp")}
              action={{ label: t("posters.addArea"), onPress: () => navigation.navigate("Areas") }}
            />
          ) : (
            <RowGroup>
              {areas.map((area) => (
                <PosterRow key={area.id} {...{ target, area }} onPrint={() => print([area])} />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
    </Screen>
  );
}
