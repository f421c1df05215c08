import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius } from "../../../assets/theme";
import {
  Avatar,
  Icon,
  IconButton,
  Inline,
  Section,
  Stack,
  SwitchRow,
  Text,
  TextField,
} from "../../../components";
import { formatInstant } from "../../../helpers/dates";
import { nameOnScreen } from "../../reports";
import { useComposer } from "../hooks/useComposer";

export function Comments({ report, latestRef }) {
  const { t } = useTranslation("triage");
  const takesPart = report.mine || report.handled;
  if (!takesPart && report.comments.length === 0) return null;
  return (
    <Section title={t("comments.title")}>
      {report.comments.length > 0 && (
        <Stack role="list" aria-label={t("comments.title")}>
          {report.comments.map((comment) => (
            <Comment
              key={comment.id}
              comment={comment}
              ref={comment === report.comments.at(-1) ? latestRef : null}
            />
          ))}
        </Stack>
      )}
      {takesPart && <Composer report={report} />}
    </Section>
  );
}

function Comment({ comment, ref }) {
  const { t } = useTranslation("triage");
  const styles = useStyles();
  const { author, nameHidden, internal, text, at } = comment;
  return (
    <Inline ref={ref} collapsable={false} role="listitem" align="flex-start">
      <Avatar size={36} name={author.id && !nameHidden ? author.displayName : undefined} />
      <Stack grow gap={2}>
        <View style={[styles.bubble, internal && styles.internal]}>
          {internal && (
            <Inline gap={4}>
              <Icon name="lock-closed" size={13} tone="amber" />
              <Text variant="tag" tone="amber" style={styles.mark}>
                {t("comments.internalMark")}
              </Text>
            </Inline>
          )}
          <Text variant="label">{nameOnScreen(t, author, nameHidden)}</Text>
          <Text selectable>{text}</Text>
        </View>
        <Text variant="small" color="muted" style={styles.time}>
          {formatInstant(at)}
        </Text>
      </Stack>
    </Inline>
  );
}

function Composer({ report }) {
  const { t } = useTranslation("triage");
  const composer = useComposer(report.id);
  const hidden = report.mine && report.confidential;
  const prompt = t(composer.internal ? "comments.addInternal" : "comments.add");
  const sendButton = (
    <IconButton
      icon="send"
      color="link"
      label={t(composer.internal ? "comments.sendInternal" : "comments.send")}
      disabled={!composer.text.trim()}
      busy={composer.busy}
      onPress={composer.send}
    />
  );
  return (
    <>
      {(composer.internal || (report.handled && !report.mine)) && (
        <SwitchRow
          flush
          label={t("comments.internal")}
          hint={t("comments.internalHint")}
          value={composer.internal}
          onChange={composer.setInternal}
        />
      )}
      <TextField
        pill
        multiline
        rows={composer.text ? 4 : 1}
        hideLabel
        label={prompt}
        placeholder={prompt}
        help={hidden && !composer.asHandler ? t("comments.hiddenHint") : undefined}
        value={composer.text}
        error={composer.error}
        onChange={composer.setText}
        right={sendButton}
      />
      {hidden && report.handled && (
        <SwitchRow
          flush
          label={t("comments.asHandler")}
          hint={t("comments.asHandlerHint")}
          value={composer.asHandler}
          onChange={composer.setAsHandler}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  bubble: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
  internal: { backgroundColor: tones.amber.fill },
  mark: { flexShrink: 1 },
  time: { marginLeft: 12 },
}));
