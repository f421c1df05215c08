import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { Platform } from "react-native";
import spanish from "../../assets/native-texts.es.json";
import { dependencies } from "../../package.json";

/** The native projects' settings, after every config plugin has run. */
function introspect() {
  const command = ["scripts/expo.js", "config", "--type", "introspect", "--json"];
  const printed = execFileSync(process.execPath, command, { cwd: join(__dirname, "../..") });
  return JSON.parse(printed)._internal.modResults;
}

/** What a library's own manifest adds when Gradle merges it. */
function askedBy(library) {
  const manifest = require.resolve
    .paths(library)
    .map((folder) => join(folder, library, "android/src/main/AndroidManifest.xml"))
    .find(existsSync);
  const text = manifest ? readFileSync(manifest, "utf8") : "";
  return [...text.matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(([, name]) => name);
}

const checks = {
  ios({ ios: { infoPlist, entitlements } }) {
    const reasonsIn = (texts) =>
      Object.keys(texts)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort();
    const used = ["Camera", "LocalNetwork", "PhotoLibrary"].map(
      (what) => `NS${what}UsageDescription`,
    );
    expect(reasonsIn(infoPlist)).toEqual(used);
    expect(reasonsIn(spanish.ios)).toEqual(used);
    expect(entitlements).toEqual({});
    expect(infoPlist.UIBackgroundModes).toContain("processing");
  },

  android({ android: { manifest } }) {
    const [application] = manifest.manifest.application;
    expect(application.$["android:networkSecurityConfig"]).toBe("@xml/network_security_config");
    const own = manifest.manifest["uses-permission"].map(({ $ }) => $);
    const names = (list) => list.map((permission) => permission["android:name"]);
    const removed = names(own.filter((permission) => permission["tools:node"] === "remove"));
    const asked = new Set([...names(own), ...Object.keys(dependencies).flatMap(askedBy)]);
    const left = [...asked].filter((name) => !removed.includes(name));
    expect(left.map((name) => name.replace("android.permission.", "")).sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  },
};

test("the app asks for the permissions in docs/phone.md and no others", () => {
  checks[Platform.OS](introspect());
});
