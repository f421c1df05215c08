import { useIsRestoring, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { QueryState, Screen } from "../components";
import { SignOutButton } from "../features/account";
import { BackgroundWork } from "../features/background";
import { AppBoundary, TaskBoundary } from "../features/crashes";
import { LiveConnection } from "../features/notifications";
import { QueueSender } from "../features/queue";
import { FormsAhead } from "../features/reporting";
import { SharedSession } from "../features/sharedDevice";
import { UpdateNotice } from "../features/support";
import { meQuery } from "../hooks/useMe";
import { useOnline } from "../hooks/useOnline";
import { useSession } from "../hooks/useSession";
import CreateOrganisationScreen from "../screens/account/CreateOrganisationScreen";
import { AppNavigator } from "./AppNavigator";

const PROBE_EVERY_MS = 10_000;

export function SignedInApp() {
  const { userId } = useSession();
  const restoring = useIsRestoring();
  return (
    <>
      {/* Outside the screens, so that the queue empties even when they cannot be shown. */}
      <TaskBoundary>{userId && <QueueSender />}</TaskBoundary>
      <TaskBoundary>{userId && <BackgroundWork />}</TaskBoundary>
      <TaskBoundary>{userId && !restoring && <LiveConnection />}</TaskBoundary>
      <TaskBoundary>{userId && !restoring && <FormsAhead />}</TaskBoundary>
      <AppBoundary>
        <SharedSession>{!restoring && <Screens />}</SharedSession>
      </AppBoundary>
      <UpdateNotice />
    </>
  );
}

function Screens() {
  const { t } = useTranslation();
  // Nothing tells the device when the server is back, so the app keeps asking while it is away.
  const me = useQuery({ ...meQuery, refetchInterval: useOnline() ? false : PROBE_EVERY_MS });
  const user = me.data?.user;
  if (user) return <AppNavigator key={`${user.role} ${user.committee}`} user={user} />;
  if (me.data) return <CreateOrganisationScreen />;
  return (
    <Screen title={t("appName")}>
      <QueryState query={me} />
      {me.isError && <SignOutButton />}
    </Screen>
  );
}
