const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require("node:fs");
const { basename, join } = require("node:path");

const SOURCE = join(__dirname, "../src");
const FOLDER = join(__dirname, "../web-fonts");
const ICON_SET = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const WEIGHTS = ["400Regular", "600SemiBold", "700Bold"];

const between = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at));

// Any other character is drawn in the system's font.
const LATIN = `${between(0x20, 0x7e)}${between(0xa0, 0xff)}–—‘’“”…•€−→≤≥▲▼`;

/** Where the small copy of a font file is. */
const webFontFor = (file) => join(FOLDER, `${basename(file, ".ttf")}.woff2`);

const WEB_GLYPH_MAP = join(FOLDER, "Ionicons.json");
const SUBSET = { targetFormat: "woff2", keepFeatures: ["kern"], noHinting: true };

const wordsQuotedIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith(".js"))
    .flatMap((file) => [...readFileSync(join(folder, file), "utf8").matchAll(/"([a-z-]+)"/g)])
    .map(([, word]) => word);

/** The code point of every icon that the source names, and of the outline twin of each tab's. */
function iconsInUse() {
  const glyphs = require(`${ICON_SET}/glyphmaps/Ionicons.json`);
  const outlines = wordsQuotedIn(join(SOURCE, "navigators")).map((name) => `${name}-outline`);
  const names = [...wordsQuotedIn(SOURCE), ...outlines].filter((name) =>
    Object.hasOwn(glyphs, name),
  );
  return Object.fromEntries(names.sort().map((name) => [name, glyphs[name]]));
}

/** Cuts the 1.4 MB of fonts down to what a browser needs. metro.config.js swaps them in. */
async function writeWebFonts() {
  const subsetFont = require("subset-font");
  const icons = iconsInUse();
  const fonts = [
    [`${ICON_SET}/Fonts/Ionicons.ttf`, String.fromCodePoint(...Object.values(icons))],
    ...WEIGHTS.map((weight) => [`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, LATIN]),
  ];
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(WEB_GLYPH_MAP, JSON.stringify(icons));
  for (const [file, characters] of fonts) {
    const whole = readFileSync(require.resolve(file));
    writeFileSync(webFontFor(file), await subsetFont(whole, characters, SUBSET));
  }
}

module.exports = { WEB_GLYPH_MAP, webFontFor, writeWebFonts };
