import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState } from "react";
import { createUserCache } from "../api/cache";
import { TaskBoundary } from "../features/crashes";
import { useStartup } from "../features/signIn";
import { storagePrefix } from "../helpers/storage";
import { useMe } from "../hooks/useMe";
import { useModuleAhead } from "../hooks/useModule";
import { useSession } from "../hooks/useSession";
import SignInScreen from "../screens/account/SignInScreen";
import PosterScreen from "../screens/guests/PosterScreen";
import { Awaited, OnceHere, secondDownload } from "./SecondDownload";

/**
 * Signing in happens outside the navigator. The navigator then starts from the link that opened
 * the app, which is how a deep link survives sign-in.
 */
export function SessionGate() {
  const ready = useStartup(secondDownload.load);
  const session = useSession();
  if (!ready) return null;
  return (
    <UserCache key={session.signedIn ? storagePrefix(session) : "nobody"} session={session}>
      <FetchAhead />
      {session.signedIn && <MeAhead />}
      <TaskBoundary>
        <OnceHere name="LeftReportsSender" />
      </TaskBoundary>
      {session.signedIn ? <Awaited name="SignedInApp" /> : <PosterScreen signIn={signIn} />}
    </UserCache>
  );
}

const signIn = (wayBack) => (
  <SignInScreen notice={<OnceHere name="SharedDeviceNotice" />}>{wayBack}</SignInScreen>
);

function UserCache({ session, children }) {
  const [cache] = useState(() => createUserCache(session));
  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}

function FetchAhead() {
  useModuleAhead(secondDownload);
  return null;
}

/** No screen can be drawn without this reply, so it does not wait for the second download. */
function MeAhead() {
  useMe();
  return null;
}
