import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ThemeProvider } from "./src/assets/theme";
import { KeyboardProvider } from "./src/components/keyboard";
import { AppBoundary } from "./src/features/crashes";
import { RoomProvider } from "./src/hooks/useWide";
import { OnceHere } from "./src/navigators/SecondDownload";
import { SessionGate } from "./src/navigators/SessionGate";
import { store } from "./src/redux/store";

export default function App() {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ThemeProvider>
          <RoomProvider>
            <KeyboardProvider>
              <AppBoundary>
                <SessionGate />
              </AppBoundary>
            </KeyboardProvider>
            <OnceHere name="Toasts" />
          </RoomProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
