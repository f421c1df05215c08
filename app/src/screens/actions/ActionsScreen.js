import { can, handlingReach } from "@osr/domain/access";
import { useTranslation } from "react-i18next";
import { ChoiceChips, IconButton, PagedList, Panes, Screen, Segments } from "../../components";
import { ActionCard, ActionTable, useActionCounts, useActions } from "../../features/actions";
import { useSiteOptions } from "../../features/areas";
import { useMe } from "../../hooks/useMe";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useWide } from "../../hooks/useWide";
import { ActionView } from "./ActionDetailScreen";

const SCOPES = { mine: { mine: true }, all: { handled: true } };
const FILTERS = {
  open: { status: "open" },
  overdue: { overdue: true },
  ownerLeft: { ownerLeft: true },
  done: { status: "done" },
  cancelled: { status: "cancelled" },
};

export default function ActionsScreen({ route, navigation }) {
  const { t } = useTranslation("actions");
  const { user } = useMe();
  const handler = can(user, "triage");
  const view = handler && route.params?.view === "all" ? "all" : "mine";
  const sites = useSiteOptions(handlingReach(user));
  const siteId = sites.find(({ value }) => value === route.params?.siteId)?.value;
  const counts = useActionCounts({ handled: handler, siteId }).data;
  const offered = Object.keys(FILTERS).filter(
    (name) => name !== "ownerLeft" || counts?.[view].ownerLeft > 0,
  );
  const filter = offered.find((name) => name === route.params?.filter) ?? "open";
  const query = useActions({ ...SCOPES[view], ...FILTERS[filter], siteId });
  const wide = useWide();
  const { openId, open, close } = useOpenRecord("action", "ActionDetail");

  const whose = handler && (
    <Segments
      label={t("list.whose")}
      options={Object.keys(SCOPES).map((value) => ({
        value,
        label: t(`list.${value}`),
        count: counts?.[value].open,
      }))}
      value={view}
      onChange={(value) => navigation.setParams({ view: value })}
    />
  );
  const which = (
    <ChoiceChips
      label={t("list.which")}
      options={offered.map((value) => ({
        value,
        label: `${t(`filter.${value}`)} ${counts?.[view][value] || ""}`.trim(),
      }))}
      value={filter}
      onChange={(value) => navigation.setParams({ filter: value })}
    />
  );
  const where = sites.length > 0 && (
    <ChoiceChips
      label={t("sites:site")}
      options={[{ value: undefined, label: t("sites:allSites") }, ...sites]}
      value={siteId}
      onChange={(value) => navigation.setParams({ siteId: value })}
    />
  );
  const training = handler && (
    <IconButton
      icon="school-outline"
      label={t("training.title")}
      onPress={() => navigation.navigate("Training")}
    />
  );
  const empty = {
    icon: "checkmark-done",
    tone: "green",
    title: t(`empty.${filter}`),
    message: t(`empty.${view}`),
  };
  const record = openId && (
    <ActionView key={openId} id={openId} navigation={navigation} onLeave={close} />
  );
  return (
    <Panes record={record} onClose={close}>
      <Screen
        title={t(handler ? "list.title" : "list.myTitle")}
        right={training}
        scroll={false}
        maxWidth={wide ? "100%" : undefined}
      >
        {wide ? (
          <ActionTable {...{ query, empty, openId }} onOpen={open} tools={[whose, which, where]} />
        ) : (
          <PagedList
            {...{ query, empty }}
            header={
              <>
                {whose}
                {which}
                {where}
              </>
            }
            renderItem={(action) => <ActionCard action={action} />}
          />
        )}
      </Screen>
    </Panes>
  );
}
