const { execFileSync } = require("node:child_process");
const { readdirSync, readFileSync, writeFileSync } = require("node:fs");
const { join, sep } = require("node:path");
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

/** Lists the fonts and the second download in the page, for helpers/fetchNextFiles.web.js. */
function listNextFiles() {
  const files = readdirSync(DIST, { recursive: true }).map((name) => name.replaceAll(sep, "/"));
  const preloads = (pattern, kind) =>
    files
      .filter((name) => pattern.test(name))
      .map((name) => `<link rel="preload" href="/app/${name}" ${kind}>`);
  const links = [
    ...preloads(/\.woff2$/, 'as="font" crossorigin'),
    ...preloads(/\/rest-\w+\.js$/, 'as="script"'),
  ];
  const page = join(DIST, "index.html");
  const list = `<template id="next-files">${links.join("")}</template>`;
  writeFileSync(page, readFileSync(page, "utf8").replace("</head>", `${list}</head>`));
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
  listNextFiles();
  await writeServiceWorker(DIST);
  compress();
}

build();
