import { useTranslation } from "react-i18next";
import { EmptyState, QueryState, Screen } from "../../components";
import { NoticeText, useNotice } from "../../features/consent";

export default function PrivacyNoticeScreen({ route: { params } }) {
  const { t } = useTranslation("privacy");
  const query = useNotice({ version: params?.version });
  return (
    <Screen title={t("consent:notice.title")} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(notice) =>
          notice.version === 0 ? (
            <EmptyState icon="shield-checkmark" title={t("unpublished")} />
          ) : (
            <NoticeText notice={notice} />
          )
        }
      </QueryState>
    </Screen>
  );
}
