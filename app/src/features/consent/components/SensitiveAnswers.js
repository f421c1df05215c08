import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import {
  Avatar,
  Banner,
  FieldError,
  QueryState,
  Row,
  RowGroup,
  Section,
  Text,
} from "../../../components";
import { formatInstant } from "../../../helpers/dates";
import { AnswerList } from "../../forms";
import { PhotoStrip } from "../../photos";
import { useOwnDisclosure, useReading } from "../hooks/useDisclosure";

/** The part of a sensitive report that its detail leaves out. */
export const SensitiveAnswers = ({ report: { id, mine } }) =>
  mine ? <ForAuthor id={id} /> : <ForReader id={id} />;

function ForAuthor({ id }) {
  return (
    <QueryState query={useOwnDisclosure(id)}>
      {(report) => (
        <>
          <Disclosed report={report} />
          <Readings {...report.disclosure} />
        </>
      )}
    </QueryState>
  );
}

function ForReader({ id }) {
  const { t } = useTranslation("consent");
  const { data, error, isPending, mutate } = useReading(id);
  if (data) return <Disclosed report={data} />;
  return (
    <Banner
      tone="purple"
      icon="shield-checkmark"
      title={t("sealed.title")}
      message={t("sealed.message")}
      action={{ label: t("sealed.read"), icon: "eye", busy: isPending, onPress: () => mutate() }}
    >
      <FieldError message={error && errorText(error)} />
    </Banner>
  );
}

function Disclosed({ report }) {
  const { t } = useTranslation("consent");
  const navigation = useNavigation();
  const { state, consent } = report.disclosure;
  const photos = report.photos.filter(({ actionId }) => !actionId);
  return (
    <>
      {state === "held" ? (
        <AnswerList report={report} />
      ) : (
        <Banner tone="grey" icon="lock-closed" message={t(`state.${state}`)} />
      )}
      <PhotoStrip photos={photos} />
      {consent && (
        <RowGroup>
          <Row
            icon="shield-checkmark"
            tone="purple"
            label={t("proof.label", { when: formatInstant(consent.givenAt) })}
            hint={t("proof.hint", { version: consent.version })}
            onPress={() => navigation.navigate("PrivacyNotice", { version: consent.version })}
          />
        </RowGroup>
      )}
    </>
  );
}

function Readings({ readings, readingCount }) {
  const { t } = useTranslation("consent");
  const caption = (text) => (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  );
  return (
    <Section title={t("readings.title")}>
      {readings.length === 0 ? (
        caption(t("readings.none"))
      ) : (
        <RowGroup>
          {readings.map(({ by, at }, index) => (
            <Row
              key={index}
              left={<Avatar name={by.displayName} />}
              label={by.displayName}
              hint={formatInstant(at)}
            />
          ))}
        </RowGroup>
      )}
      {readingCount > readings.length && caption(t("readings.more", { total: readingCount }))}
    </Section>
  );
}
