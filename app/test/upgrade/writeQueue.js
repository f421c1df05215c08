/* Not a test: `npm run fixtures` runs it under Jest, where the app's own modules can write. */
import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import { durableStorage } from "../../src/helpers/durableStorage";
import { storagePrefix } from "../../src/helpers/storage";
import { createDraftWriter } from "../../src/features/queue/lib/draftWriter";
import { createOutbox } from "../../src/features/queue/lib/outbox";
import { photoFiles } from "../../src/features/photos/lib/photoFiles";
import { pngOfWidth } from "../reporting/phone";
import { FIXTURES, SERVER, signInOnStored } from "./fixtures";

test("store a draft and two queued reports, one with a photo", async () => {
  const { version } = JSON.parse(readFileSync(`${FIXTURES}/../package.json`));
  const { server, employee } = await signInOnStored(version);
  const { items } = await employee.get("/templates");
  const template = items.find(({ category }) => category === "unsafe_condition");
  const prefix = storagePrefix({ userId: employee.user.id });
  const outbox = createOutbox({
    storage: durableStorage,
    prefix,
    files: photoFiles,
    server: server.url,
  });

  function draft(text, photos = [], confidential = false) {
    const answers = { text, severity: 4, yes_no: false };
    const required = template.questions.filter((question) => question.required);
    const values = Object.fromEntries(required.map(({ id, kind }) => [id, answers[kind]]));
    return { content: { template, values, confidential }, photos };
  }

  const photo = { clientId: randomUUID() };
  const picture = new File(Paths.cache, "picture");
  picture.write(pngOfWidth(7));
  await photoFiles.keep(photo.clientId, picture.uri);
  await createDraftWriter(outbox).submit(draft("Queued with a photo", [photo]));
  await createDraftWriter(outbox).submit(draft("Queued with no name", [], true));
  await createDraftWriter(outbox).save(draft("Left as a draft"));

  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const stored = await AsyncStorage.multiGet(keys);
  const kept = await photoFiles.uriOf(photo.clientId);
  const phone = {
    storage: stored.map(([key, value]) => [key, value.replace(server.url, SERVER)]),
    documents: [[kept.replace(Paths.document.uri, ""), pngOfWidth(7).toString("base64")]],
  };
  writeFileSync(`${FIXTURES}/${version}/phone.json`, `${JSON.stringify(phone, null, 2)}\n`);
});
