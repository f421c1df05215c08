import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  DiscardDialog,
  PagedList,
  Panes,
  Screen,
  SearchField,
  Segments,
} from "../../components";
import { MailTrouble, UserCard, UserSheet, UserTable, useUsers } from "../../features/admin";
import { usePlacesOf } from "../../features/areas";
import { useDebounced } from "../../hooks/useDebounced";
import { useWide } from "../../hooks/useWide";

const FILTERS = { all: {}, invited: { invited: true }, deactivated: { active: false } };

export default function UsersScreen({ navigation, route }) {
  const { t } = useTranslation("admin");
  const [search, setSearch] = useState("");
  const [segment, setSegment] = useState(route.params?.show === "invited" ? "invited" : "all");
  const [editing, setEditing] = useState(null);
  const [dirty, setDirty] = useState(false);
  const [next, setNext] = useState(null);
  const wide = useWide();
  const q = useDebounced(search.trim()) || undefined;
  const users = useUsers({ ...FILTERS[segment], q });
  const listed = users.data?.pages.flatMap(({ items }) => items);
  const edited = editing && (listed?.find(({ id }) => id === editing.id) ?? editing);
  const placesOf = usePlacesOf();
  const segments = Object.keys(FILTERS).map((value) => ({
    value,
    label: t(`users.show.${value}`),
  }));

  // Where it opens is settled once, so that turning a tablet keeps what is being typed.
  const edit = (user) => {
    setNext(null);
    setEditing({ ...user, inPane: wide });
  };
  const open = (user) => (editing && dirty && user.id !== editing.id ? setNext(user) : edit(user));
  const close = useCallback(() => setEditing(null), []);
  const sheet = edited && (
    <UserSheet
      key={edited.id}
      user={edited}
      inPane={editing.inPane}
      onDirty={setDirty}
      onClose={close}
    />
  );

  const searchField = (
    <SearchField label={t("users.search")} maxLength={100} value={search} onChange={setSearch} />
  );
  const which = (
    <Segments label={t("users.filter")} options={segments} value={segment} onChange={setSegment} />
  );
  const invite = (
    <Button
      grow={!wide}
      icon="person-add"
      label={t("invite.title")}
      onPress={() => navigation.navigate("Invite")}
    />
  );
  const empty = {
    icon: "people",
    tone: "blue",
    title: q ? t("common:noMatches") : t("users.none"),
  };
  return (
    <Panes record={editing?.inPane && sheet} onClose={close}>
      <Screen
        title={t("link.Users.label")}
        scroll={false}
        footer={!wide && invite}
        maxWidth={wide ? "100%" : undefined}
      >
        {wide ? (
          <UserTable
            query={users}
            empty={empty}
            tools={[searchField, which, invite]}
            notes={<MailTrouble />}
            openId={editing?.id}
            onOpen={open}
          />
        ) : (
          <PagedList
            query={users}
            empty={empty}
            header={
              <>
                <MailTrouble />
                {searchField}
                {which}
              </>
            }
            renderItem={(user) => (
              <UserCard user={user} areas={placesOf(user)} onPress={() => open(user)} />
            )}
          />
        )}
        {!editing?.inPane && sheet}
        {next && <DiscardDialog onStay={() => setNext(null)} onDiscard={() => edit(next)} />}
      </Screen>
    </Panes>
  );
}
