import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Screen, Sheet } from "../../src/components";
import { PhotoViewer } from "../../src/features/photos/components/PhotoViewer";

// A notch on one side, and Android's three buttons on the other.
const insets = { top: 0, bottom: 0, left: 59, right: 48 };

function paddingAround(element, side) {
  if (!element) return 0;
  const { style, contentContainerStyle } = typeof element.type === "string" ? element.props : {};
  const own = StyleSheet.flatten([style, contentContainerStyle])[side] ?? 0;
  return own + paddingAround(element.parent, side);
}

test.each([
  ["header", "Back", () => <Screen title="Report" onBack={() => {}} />],
  ["sheet", "Close", () => <Sheet title="Filters" />],
  ["photo", "Close", () => <PhotoViewer photos={[{ clientId: "one" }]} index={0} />],
])("on a phone held sideways, a %s keeps %s clear of both edges", async (part, name, Part) => {
  render(
    <SafeAreaProvider initialMetrics={{ insets }}>
      <QueryClientProvider client={new QueryClient()}>
        <Part />
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
  const button = await screen.findByRole("button", { name });
  expect(paddingAround(button, "paddingLeft")).toBeGreaterThanOrEqual(insets.left);
  expect(paddingAround(button, "paddingRight")).toBeGreaterThanOrEqual(insets.right);
});
