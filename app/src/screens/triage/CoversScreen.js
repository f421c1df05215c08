import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, QueryState, Screen, Text } from "../../components";
import { CoverCard, CoverSheet, useCovers } from "../../features/duty";

export default function CoversScreen() {
  const { t } = useTranslation("duty");
  const query = useCovers();
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title={t("admin:link.Covers.label")}
      onRefresh={query.refetch}
      footer={<Button grow icon="add" label={t("cover.add")} onPress={() => setAdding(true)} />}
    >
      <Text color="muted">{t("cover.intro")}</Text>
      <QueryState query={query}>
        {(covers) =>
          covers.length === 0 ? (
            <EmptyState icon="calendar" tone="teal" title={t("cover.none")} />
          ) : (
            covers.map((cover) => <CoverCard key={cover.id} cover={cover} />)
          )
        }
      </QueryState>
      {adding && <CoverSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
