import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { startServer } from "../server/test/support/server.js";
import { FIXTURES } from "../server/test/upgrade/record.js";
import { button, radio } from "./support/reporting.js";
import { expect, test } from "./support/test.js";

const stored = (version, name) => new URL(`${version}/${name}.gz`, FIXTURES);
const versions = readdirSync(FIXTURES).filter((one) => existsSync(stored(one, "browser.json")));

for (const version of versions) {
  const read = (name) => gunzipSync(readFileSync(stored(version, name)));

  test(`a browser's storage from version ${version} opens whole`, async ({ page }, testInfo) => {
    const file = testInfo.outputPath("osr.sqlite");
    writeFileSync(file, read("database.sqlite"));
    const server = await startServer(null, { database: { file } });
    const employee = await server.signIn("employee@demo.example");
    const storage = String(read("browser.json")).replaceAll("<server>", server.url);
    await page.context().setStorageState(JSON.parse(storage));
    // The session's cookie would have expired by now, so it is not stored.
    const data = { email: employee.email, code: "000000", cookie: true };
    await page.request.post(`${server.url}/auth/verify`, { data });

    await page.goto(`${server.url}/app/home`);
    async function arrived() {
      const { items } = await employee.get("/reports?mine=true&q=queued");
      items.sort((a, b) => a.summary.localeCompare(b.summary));
      return Promise.all(items.map(({ id }) => employee.get(`/reports/${id}`)));
    }
    await expect.poll(arrived).toMatchObject([
      { summary: "Queued with a photo", severity: 4, confidential: false, photos: [{}] },
      { summary: "Queued with no name", severity: 4, confidential: true, photos: [] },
    ]);
    await button(page, "You have 1 draft to finish").click();
    await expect(page.getByLabel("What did you see?")).toHaveValue("Left as a draft");
    await expect(radio(page, /^4 /)).toBeChecked();
    await server.close();
  });
}
