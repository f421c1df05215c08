import { Component, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Screen } from "../../../components/basics";
import { logError } from "../../../helpers/log";
import { copyLog } from "../lib/copyLog";

const RESTART_AFTER_MS = 30_000;

/** Logs what its children throw, and shows `Fallback` in their place until that calls `onRetry`. */
class Boundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    logError(this.props.name, error);
  }

  retry = () => this.setState({ crashed: false });

  render() {
    const { Fallback, children, ...props } = this.props;
    return this.state.crashed ? <Fallback {...props} onRetry={this.retry} /> : children;
  }
}

function Crashed({ wholeApp, onRetry }) {
  const { t } = useTranslation();
  return (
    // The offline strip needs the query cache, which a crash at the root takes with it.
    <Screen title={t("appName")} offlineMessage={null}>
      <EmptyState
        icon="alert-circle"
        tone="red"
        title={wholeApp ? t("crashedApp") : t("crashed")}
        message={t("crashedKept")}
        action={{ label: t("tryAgain"), onPress: onRetry }}
      />
      <Button variant="plain" label={t("support:log.copy")} onPress={copyLog} />
    </Screen>
  );
}

function RestartLater({ onRetry }) {
  useEffect(() => {
    const timer = setTimeout(onRetry, RESTART_AFTER_MS);
    return () => clearTimeout(timer);
  }, [onRetry]);
  return null;
}

export const AppBoundary = (props) => (
  <Boundary wholeApp name="app" Fallback={Crashed} {...props} />
);

export const ScreenBoundary = (props) => <Boundary Fallback={Crashed} {...props} />;

/** For background work, whose failure must not take the screens with it. */
export const TaskBoundary = (props) => (
  <Boundary name="background work" Fallback={RestartLater} {...props} />
);
