import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Button,
  Card,
  Chip,
  Icon,
  Inline,
  PagedList,
  Screen,
  SearchField,
  Segments,
  Stack,
  Text,
} from "../../components";
import { MailTrouble, UserSheet, useUsers } from "../../features/admin";
import { useAreaNames } from "../../features/areas";
import { useDebounced } from "../../hooks/useDebounced";

const FILTERS = { all: {}, invited: { invited: true }, deactivated: { active: false } };
const ROLE_TONES = { employee: "grey", supervisor: "blue", manager: "purple", admin: "brand" };

export default function UsersScreen({ navigation, route }) {
  const { t } = useTranslation("admin");
  const [search, setSearch] = useState("");
  const [segment, setSegment] = useState(route.params?.show === "invited" ? "invited" : "all");
  const [editing, setEditing] = useState(null);
  const q = useDebounced(search.trim()) || undefined;
  const users = useUsers({ ...FILTERS[segment], q });
  const listed = users.data?.pages.flatMap(({ items }) => items);
  const edited = editing && (listed?.find(({ id }) => id === editing.id) ?? editing);
  const areaNames = useAreaNames();
  const segments = Object.keys(FILTERS).map((value) => ({
    value,
    label: t(`users.show.${value}`),
  }));

  return (
    <Screen
      title={t("link.Users.label")}
      scroll={false}
      footer={
        <Button
          grow
          icon="person-add"
          label={t("invite.title")}
          onPress={() => navigation.navigate("Invite")}
        />
      }
    >
      <PagedList
        query={users}
        header={
          <>
            <MailTrouble />
            <SearchField
              label={t("users.search")}
              maxLength={100}
              value={search}
              onChange={setSearch}
            />
            <Segments
              label={t("users.filter")}
              options={segments}
              value={segment}
              onChange={setSegment}
            />
          </>
        }
        renderItem={(user) => (
          <UserCard user={user} areas={areaNames(user.areaIds)} onPress={() => setEditing(user)} />
        )}
        empty={{ icon: "people", tone: "blue", title: q ? t("common:noMatches") : t("users.none") }}
      />
      {edited && <UserSheet user={edited} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

function UserCard({ user, areas, onPress }) {
  const { t } = useTranslation("admin");
  return (
    <Card onPress={onPress}>
      <Inline gap={12}>
        <Avatar name={user.active ? user.displayName : null} size={44} />
        <Stack grow gap={2}>
          <Text variant="strong">{user.displayName}</Text>
          <Text variant="caption" color="muted">
            {[user.email, user.workerId, ...areas].filter(Boolean).join(" · ")}
          </Text>
          <Inline wrap gap={6} style={{ marginTop: 4 }}>
            <Chip tone={ROLE_TONES[user.role]} label={t(`domain:role.${user.role}`)} />
            {user.invited && <Chip tone="amber" label={t("users.invited")} />}
            {!user.active && <Chip tone="red" label={t("users.deactivated")} />}
          </Inline>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Inline>
    </Card>
  );
}
