import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Text,
} from "../../components";
import { useAreas } from "../../features/areas";
import { LocalOnlyNotice, usePrintWaiting, useRollOut } from "../../features/enrolment";

export default function SlipsScreen() {
  const { t } = useTranslation("enrolment");
  const rollOut = useRollOut();
  const areas = useAreas().data ?? [];
  const print = usePrintWaiting();
  const waiting = rollOut.data?.waiting ?? 0;
  const waitingIn = new Map(rollOut.data?.areas.map((area) => [area.areaId, area.waiting]));
  const rows = areas.filter(({ id }) => waitingIn.has(id));
  const printing = (areaId) => ({
    busy: print.isPending && print.variables.areaId === areaId,
    onPress: () => !print.isPending && print.mutate({ areaId }),
  });

  return (
    <Screen
      title={t("slip.title")}
      footer={
        waiting > 0 && (
          <Button
            grow
            icon="print"
            label={t("slips.printAll", { count: waiting })}
            {...printing()}
          />
        )
      }
    >
      <QueryState query={rollOut}>
        {() =>
          waiting === 0 ? (
            <EmptyState
              icon="checkmark-circle"
              tone="green"
              title={t("slips.none")}
              message={t("slips.noneHint")}
            />
          ) : (
            <>
              <Text color="muted">{t("slips.intro")}</Text>
              <LocalOnlyNotice />
              {rows.length > 0 && (
                <RowGroup>
                  {rows.map(({ id, name }) => (
                    <Row
                      key={id}
                      icon="location"
                      tone="green"
                      label={name}
                      hint={t("slips.waiting", { count: waitingIn.get(id) })}
                      right={
                        <IconButton
                          icon="print-outline"
                          color="link"
                          label={t("slips.printArea", { name })}
                          {...printing(id)}
                        />
                      }
                    />
                  ))}
                </RowGroup>
              )}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
