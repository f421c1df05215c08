import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Row,
  RowGroup,
  Screen,
  SelectField,
  Text,
  toast,
} from "../../components";
import { useAreas } from "../../features/areas";
import { useTemplates } from "../../features/forms";
import { ERROR_CORRECTION, posterLink, printPosters } from "../../features/posters";
import { isLocalOnly } from "../../helpers/server";
import { useMe } from "../../hooks/useMe";
import { useSession } from "../../hooks/useSession";

export default function PostersScreen({ navigation }) {
  const { t } = useTranslation("forms");
  const { server } = useSession();
  const { org } = useMe();
  const query = useAreas();
  const areas = query.data?.filter(({ active }) => active) ?? [];
  const templates = useTemplates().data ?? [];
  const forms = templates.map(({ id, title }) => ({ value: id, label: title }));
  const [templateId, setTemplateId] = useState(null);
  const target = { server, form: templates.find(({ id }) => id === templateId) };
  const print = (chosen) => printPosters(target, org, chosen).catch(toast.error);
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

function PosterRow({ target, area, onPrint }) {
  const { t } = useTranslation("forms");
  const { name } = area;
  return (
    <Row
      label={name}
      left={
        <View role="img" aria-label={t("posters.code", { name })} style={styles.code}>
          <QRCode value={posterLink(target, area)} ecl={ERROR_CORRECTION} size={88} quietZone={8} />
        </View>
      }
      right={
        <IconButton
          icon="print-outline"
          color="link"
          label={t("posters.printArea", { name })}
          onPress={onPrint}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ code: { borderRadius: 6, overflow: "hidden" } });
