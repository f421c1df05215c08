import { can } from "@osr/domain/access";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Row, RowGroup, Screen, Section, SwitchRow } from "../../components";
import { LinkRow, LinkRows } from "../../components/LinkRows";
import { MoreOptions } from "../../components/MoreOptions";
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
import { SharedDeviceRow } from "../../features/sharedDevice";
import { MyShiftRow } from "../../features/shifts";
import { StandInNotice } from "../../features/signIn";
import { ErrorLogRow, VersionLine } from "../../features/support";
import { useMe } from "../../hooks/useMe";
import { useSession } from "../../hooks/useSession";

const WORK_SCREENS = ["AdminSetup", "Actions", "Training", "Schedules", "ResponseTimes"];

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
  const scroll = useRef(null);
  // Only supervisors and above set a device up as shared, so that a passing user cannot undo it.
  const handles = can(user, "triage");
  const address = (
    <Row
      icon="mail"
      tone="blue"
      label={t(`address.${addressStep}`)}
      hint={!user.emailConfirmed && t("address.why")}
      onPress={opens(AddressSheet)}
    />
  );

  return (
    <Screen title={t("settings.title")} scrollRef={scroll}>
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
          {!user.emailConfirmed && address}
          <Row
            icon="key"
            tone="amber"
            label={hasPassword ? t("password.change") : t("password.set")}
            hint={!hasPassword && t("password.setHint")}
            onPress={opens(PasswordSheet)}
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
      <MoreOptions
        hint={t(handles ? "settings.moreForHandlers" : "settings.more")}
        scrollRef={scroll}
      >
        {handles && <LinkRow name="Covers" />}
        {handles && <SharedDeviceRow />}
        {user.emailConfirmed && address}
        <Row
          icon="shield-checkmark"
          tone="purple"
          label={t("consent:settings.label")}
          hint={t("consent:settings.hint")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <ErrorLogRow />
      </MoreOptions>
      <StandInNotice server={server} />
      <VersionLine where={`${org.name} · ${server}`} />
      {Popup && <Popup onClose={() => setPopup(null)} />}
    </Screen>
  );
}
