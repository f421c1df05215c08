import { useTranslation } from "react-i18next";
import {
  Avatar,
  Card,
  CellText,
  Chip,
  Icon,
  Inline,
  Stack,
  Table,
  Text,
} from "../../../components";
import { useChoice } from "../../../hooks/useChoice";
import { usePlacesOf } from "../../areas";
import { HandOverChosen } from "../../duty";

const ROLE_TONES = { employee: "grey", supervisor: "blue", manager: "purple", admin: "brand" };

function UserChips({ user }) {
  const { t } = useTranslation("admin");
  return (
    <>
      <Chip tone={ROLE_TONES[user.role]} label={t(`domain:role.${user.role}`)} />
      {user.committee && <Chip tone="teal" label={t("committee:title")} />}
      {user.invited && <Chip tone="amber" label={t("users.invited")} />}
      {!user.active && <Chip tone="red" label={t("users.deactivated")} />}
    </>
  );
}

export function UserCard({ user, areas, onPress }) {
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
            <UserChips user={user} />
          </Inline>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Inline>
    </Card>
  );
}

const muted = (words) => <CellText color="muted">{words}</CellText>;

const columnsOf = (t, placesOf) => [
  {
    title: t("column.name"),
    grow: 3,
    cell: ({ displayName }) => <CellText variant="label">{displayName}</CellText>,
  },
  {
    title: t("column.signIn"),
    grow: 4,
    from: 560,
    cell: ({ email, workerId }) => muted([email, workerId].filter(Boolean).join(" · ")),
  },
  {
    title: t("column.areas"),
    grow: 3,
    from: 720,
    cell: (user) => muted(placesOf(user).join(", ")),
  },
  { title: t("column.role"), width: 220, cell: (user) => <UserChips user={user} /> },
];

export function UserTable({ query, ...table }) {
  const { t } = useTranslation("duty");
  const choice = useChoice(query);
  return (
    <Table
      {...{ query, choice }}
      columns={columnsOf(t, usePlacesOf())}
      nameOf={({ displayName }) => displayName}
      together={<HandOverChosen choice={choice} />}
      {...table}
    />
  );
}
