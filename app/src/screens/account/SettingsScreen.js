import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Row, RowGroup, Screen, Section, SwitchRow } from "../../components";
import { LinkRows } from "../../components/LinkRows";
import {
  AddressSheet,
  DeletionDialog,
  LanguageSheet,
  PasswordSheet,
  ProfileSheet,
  ResetRecord,
  SignOutDialog,
} from "../../features/account";
import { usePlacesOf } from "../../features/areas";
import { useCalendarRow, useDigestRow, usePushToggle } from "../../features/reminders";
import { SharedDeviceSection } from "../../features/sharedDevice";
import { MyShiftRow } from "../../features/shifts";
import { StandInNotice } from "../../features/signIn";
import { SupportSection } from "../../features/support";
import { useMe } from "../../hooks/useMe";
import { useSession } from "../../hooks/useSession";

const WORK_SCREENS = ["AdminSetup", "Actions", "Training", "Covers", "Schedules", "ResponseTimes"];

export default function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation("account");
  const { user, org, hasPassword } = useMe();
  const { server } = useSession();
  const placesOf = usePlacesOf();
  const push = usePushToggle();
  const digest = useDigestRow();
  const calendar = useCalendarRow();
  const [Popup, setPopup] = useState(null);
  const opens = (component) => () => setPopup(() => component);
  const addressStep = user.emailConfirmed ? "change" : user.email ? "confirmOwn" : "add";
  const placement = [t(`domain:role.${user.role}`), ...placesOf(user)].join(" · ");

  return (
    <Screen title={t("settings.title")}>
      <RowGroup>
        <Row
          left={<Avatar name={user.displayName} size={56} />}
          label={user.displayName}
          hint={[user.email, placement].filter(Boolean).join("\n")}
          onPress={opens(ProfileSheet)}
        />
      </RowGroup>
      <ResetRecord />
      <MyShiftRow />
      <LinkRows title={t("settings.manage")} screens={WORK_SCREENS} />
      <Section quiet title={t("settings.preferences")}>
        <RowGroup>
          <SwitchRow icon="notifications" label={t("settings.notifications")} {...push} />
          {digest && <SwitchRow icon="sunny" tone="amber" {...digest} />}
          {calendar && <Row icon="calendar" tone="blue" {...calendar} />}
          <Row
            icon="language"
            tone="teal"
            label={t("language.label")}
            hint={t(`language.${i18n.language}`)}
            onPress={opens(LanguageSheet)}
          />
        </RowGroup>
      </Section>
      <Section quiet title={t("settings.account")}>
        <RowGroup>
          <Row
            icon="mail"
            tone="blue"
            label={t(`address.${addressStep}`)}
            hint={!user.emailConfirmed && t("address.why")}
            onPress={opens(AddressSheet)}
          />
          <Row
            icon="key"
            tone="amber"
            label={hasPassword ? t("password.change") : t("password.set")}
            hint={!hasPassword && t("password.setHint")}
            onPress={opens(PasswordSheet)}
          />
          <Row
            icon="shield-checkmark"
            tone="purple"
            label={t("consent:settings.label")}
            hint={t("consent:settings.hint")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <Row
            icon="log-out"
            tone="grey"
            label={t("signOut.label")}
            onPress={opens(SignOutDialog)}
          />
          <Row
            danger
            icon="trash"
            label={t("deletion.label")}
            hint={t("deletion.hint")}
            onPress={opens(DeletionDialog)}
          />
        </RowGroup>
      </Section>
      <SharedDeviceSection />
      <StandInNotice server={server} />
      <SupportSection where={`${org.name} · ${server}`} />
      {Popup && <Popup onClose={() => setPopup(null)} />}
    </Screen>
  );
}
