import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { KeyboardProvider } from "./src/components/keyboard";
import { Toasts } from "./src/components/Toasts";
import { AppBoundary } from "./src/features/support";
import { SessionGate } from "./src/navigators/SessionGate";
import { store } from "./src/redux/store";

export default function App() {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <KeyboardProvider>
          <AppBoundary>
            <SessionGate />
          </AppBoundary>
        </KeyboardProvider>
        <Toasts />
      </SafeAreaProvider>
    </Provider>
  );
}
