import { useIsRestoring, useQuery } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createUserCache } from "../api/cache";
import { QueryState, Screen } from "../components";
import { SignOutButton, useStartup } from "../features/account";
import { BackgroundWork } from "../features/background";
import { QueueSender } from "../features/queue";
import { LeftReportsSender, SharedSession } from "../features/sharedDevice";
import { AppBoundary, TaskBoundary, UpdateNotice } from "../features/support";
import { storagePrefix } from "../helpers/storage";
import { meQuery } from "../hooks/useMe";
import { useOnline } from "../hooks/useOnline";
import { useSession } from "../hooks/useSession";
import CreateOrganisationScreen from "../screens/account/CreateOrganisationScreen";
import SignInScreen from "../screens/account/SignInScreen";
import PosterScreen from "../screens/guests/PosterScreen";
import { AppNavigator } from "./AppNavigator";

const PROBE_EVERY_MS = 10_000;

/**
 * Signing in happens outside the navigator. The navigator then starts from the link that opened
 * the app, which is how a deep link survives sign-in.
 */
export function SessionGate() {
  const ready = useStartup();
  const session = useSession();
  if (!ready) return null;
  const leftReports = (
    <TaskBoundary>
      <LeftReportsSender />
    </TaskBoundary>
  );
  if (!session.signedIn)
    return (
      <UserCache key="nobody" session={session}>
        {leftReports}
        <PosterScreen signIn={<SignInScreen />} />
      </UserCache>
    );
  return (
    <UserCache key={storagePrefix(session)} session={session}>
      {/* Outside the screens, so that the queue empties even when they cannot be shown. */}
      <TaskBoundary>{session.userId && <QueueSender />}</TaskBoundary>
      <TaskBoundary>{session.userId && <BackgroundWork />}</TaskBoundary>
      {leftReports}
      <AppBoundary>
        <SharedSession>
          <SignedIn />
        </SharedSession>
      </AppBoundary>
      <UpdateNotice />
    </UserCache>
  );
}

function UserCache({ session, children }) {
  const [cache] = useState(() => createUserCache(session));
  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}

function SignedIn() {
  const { t } = useTranslation();
  const restoring = useIsRestoring();
  // Nothing tells the device when the server is back, so the app keeps asking while it is away.
  const me = useQuery({ ...meQuery, refetchInterval: useOnline() ? false : PROBE_EVERY_MS });
  if (restoring) return null;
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
