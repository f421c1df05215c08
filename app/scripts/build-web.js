const { execFileSync } = require("node:child_process");
const { readdirSync, readFileSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { brotliCompressSync, gzipSync } = require("node:zlib");
const { writeServiceWorker } = require("./service-worker");
const { writeWebFonts } = require("./web-fonts");

const DIST = join(__dirname, "../dist");

function exportApp() {
  const command = [join(__dirname, "expo.js"), "export", "--platform", "web", "--output-dir", DIST];
  execFileSync(process.execPath, command, {
    stdio: "inherit",
    env: { ...process.env, OSR_WEB_FONTS: "1" },
  });
}

/** The server sends these as they are. Browsers take Brotli over HTTPS only, hence gzip too. */
function compress() {
  for (const name of readdirSync(DIST, { recursive: true })) {
    if (!name.endsWith(".js")) continue;
    const file = join(DIST, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content));
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
  }
}

async function build() {
  await writeWebFonts();
  exportApp();
  await writeServiceWorker(DIST);
  compress();
}

build();
