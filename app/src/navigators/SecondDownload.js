/*
 * A browser first downloads only the sign-in screen and a poster's first screen. All the rest is in
 * one second download, since Expo would move whatever two later ones shared into the first.
 */
import { useEffect, useState } from "react";
import { QueryState, Screen } from "../components/basics";
import { lateModule, useModule } from "../hooks/useModule";
import { i18n } from "../locales/i18n";

export const secondDownload = lateModule("rest", () => import("./rest"));

/** Shows the component that rest.js exports as `name`, or else how the download is going. */
export function Awaited({ name }) {
  const code = useModule(secondDownload);
  const Content = code.data?.[name];
  if (Content) return <Content />;
  return (
    <Screen title={i18n.t("appName")}>
      <QueryState query={code} />
    </Screen>
  );
}

/** Shows nothing until the second download is here, and then the component of that `name`. */
export function OnceHere({ name }) {
  const [code, setCode] = useState(secondDownload.code);
  useEffect(() => void secondDownload.arrival.then(setCode), []);
  const Content = code?.[name];
  return Content ? <Content /> : null;
}
