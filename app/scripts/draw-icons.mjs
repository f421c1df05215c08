// Redraws every icon from assets/mark.svg. Run it after changing the mark, and commit the results.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const inApp = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const mark = readFileSync(inApp("assets/mark.svg"), "utf8");

function draw(path, size, { scale, corner = 0, ground = true }) {
  const inset = (100 - scale) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">
    <linearGradient id="g" x2="1" y2="1">
      <stop stop-color="#E8561F" /><stop offset="1" stop-color="#FF9468" />
    </linearGradient>
    ${ground ? `<rect width="100" height="100" rx="${corner}" fill="url(#g)" />` : ""}
    ${mark.replace("<svg", `<svg x="${inset}" y="${inset}" width="${scale}" height="${scale}"`)}
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  return (ground && corner === 0 ? image.removeAlpha() : image)
    .png({ palette: size < 256 })
    .toFile(inApp(path));
}

await draw("assets/icon.png", 1024, { scale: 95 });
await draw("assets/adaptive-icon.png", 1024, { scale: 66, ground: false });
await draw("assets/notification-icon.png", 96, { scale: 130, ground: false });
await draw("assets/splash.png", 512, { scale: 95, corner: 24 });
await draw("public/favicon.png", 48, { scale: 115, corner: 22 });
await draw("src/assets/images/mark.png", 216, { scale: 95, corner: 24 });
await draw("public/icon-192.png", 192, { scale: 90 });
await draw("public/icon-512.png", 512, { scale: 90 });
