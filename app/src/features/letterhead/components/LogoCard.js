import { LOGO_LIMITS } from "@osr/domain/letterhead";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import { Button, Card, Section, Text } from "../../../components";
import { useLogo } from "../hooks/useLetterhead";

export function LogoCard({ logo }) {
  const { t } = useTranslation("letterhead");
  const { choose, remove, isSaving, isRemoving } = useLogo();
  return (
    <Section title={t("logo.title")}>
      <Card style={{ gap: 12 }}>
        {logo ? (
          <Image
            source={{ uri: logo }}
            accessibilityLabel={t("logo.title")}
            resizeMode="contain"
            style={{ height: 80 }}
          />
        ) : null}
        <Text variant="caption" color="muted">
          {t("logo.help", LOGO_LIMITS)}
        </Text>
        <Button
          variant="secondary"
          icon="image"
          label={t(logo ? "logo.replace" : "logo.choose")}
          busy={isSaving}
          onPress={choose}
        />
        {logo ? (
          <Button variant="plain" label={t("logo.remove")} busy={isRemoving} onPress={remove} />
        ) : null}
      </Card>
    </Section>
  );
}
