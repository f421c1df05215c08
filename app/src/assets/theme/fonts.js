import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { FontDisplay } from "expo-font";
import { Platform } from "react-native";

const family = (name) => (Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family("Inter_400Regular"),
  semibold: family("Inter_600SemiBold"),
  bold: family("Inter_700Bold"),
};

const swapped = (uri) => Platform.select({ web: { uri, display: FontDisplay.SWAP }, default: uri });

export const fontFiles = {
  Inter_400Regular: swapped(Inter_400Regular),
  Inter_600SemiBold: swapped(Inter_600SemiBold),
  Inter_700Bold: swapped(Inter_700Bold),
};
