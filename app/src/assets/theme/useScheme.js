export { useColorScheme as useScheme } from "react-native";
