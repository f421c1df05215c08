import { useTranslation } from "react-i18next";
import { QueryState, Screen } from "../../components";
import { DocumentMarks, LogoCard, useLetterhead } from "../../features/letterhead";

export default function LetterheadScreen() {
  const { t } = useTranslation("admin");
  const query = useLetterhead();
  return (
    <Screen title={t("link.Letterhead.label")} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ logo, documents }) => (
          <>
            <LogoCard logo={logo} />
            <DocumentMarks documents={documents} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
