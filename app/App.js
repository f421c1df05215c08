import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { Toasts } from "./src/components/Toasts";
import { SessionGate } from "./src/navigators/SessionGate";
import { store } from "./src/redux/store";

export default function App() {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <SessionGate />
        <Toasts />
      </SafeAreaProvider>
    </Provider>
  );
}
