// The screens that need react-native-svg, in one download: what two downloads share, Expo moves into
// the first one.
export { default as Analytics } from "../screens/analytics/AnalyticsScreen";
export { default as Posters } from "../screens/forms/PostersScreen";
