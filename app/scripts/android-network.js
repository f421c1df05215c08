const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const NAME = "network_security_config";

// Once this file exists, Android ignores the manifest's own `usesCleartextTraffic`.
const settings = (allowPlainHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowPlainHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** Has the app trust a certificate authority that was installed on the phone, as browsers do. */
module.exports = (config, { allowPlainHttp = false } = {}) => {
  const named = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:networkSecurityConfig"] = `@xml/${NAME}`;
    return mod;
  });
  const writeSettings = (mod) => {
    const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, `${NAME}.xml`), settings(allowPlainHttp));
    return mod;
  };
  return withDangerousMod(named, ["android", writeSettings]);
};
