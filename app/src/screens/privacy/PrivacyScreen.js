import { useTranslation } from "react-i18next";
import { Row, RowGroup, Screen, Spinner } from "../../components";
import { useNotice } from "../../features/consent";
import { Consents, useDownloadMyData } from "../../features/privacy";

export default function PrivacyScreen({ navigation }) {
  const { t } = useTranslation("privacy");
  const version = useNotice().data?.version;
  const download = useDownloadMyData();
  return (
    <Screen title={t("consent:settings.label")}>
      <RowGroup>
        {version !== 0 && (
          <Row
            icon="shield-checkmark"
            tone="purple"
            label={t("consent:notice.title")}
            hint={t("noticeHint")}
            onPress={() => navigation.navigate("PrivacyNotice")}
          />
        )}
        <Row
          icon="download"
          tone="blue"
          label={t("download.label")}
          hint={t("download.hint")}
          right={download.isPending && <Spinner label={t("common:loading")} />}
          onPress={() => download.isPending || download.mutate()}
        />
      </RowGroup>
      <Consents
        inUse={version !== 0}
        onOpen={(id) => navigation.navigate("ReportDetail", { id })}
      />
    </Screen>
  );
}
