// expo-localization also works out each language's number formats, which delays the first screen.
export const deviceLanguages = () => navigator.languages.map((tag) => tag.split("-")[0]);
