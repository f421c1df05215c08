import assert from "node:assert/strict";
import { test } from "node:test";
import { heavyPhoto, hugePicture, phonePhoto, uploadPhoto } from "../bench/crowds.js";
import { watchedServer } from "./support/watched.js";

// The benchmark holds these to 300 MiB. When garbage is collected moves the peak by tens of MiB.
const MOST_MEMORY = 350;

const CROWDS = [
  { people: 40, each: 3, picture: phonePhoto, kept: 3 },
  { people: 1, each: 40, picture: hugePicture, kept: 5 },
  { people: 1, each: 100, picture: heavyPhoto, kept: 5 },
];

for (const { people, each, picture, kept } of CROWDS) {
  test(`${people} x ${each} of ${picture.name} keep memory bounded, make no danger wait, and lose none`, async (t) => {
    const { server, world, watch, assertMemoryUnder } = await watchedServer(t);
    const senders = [];
    while (senders.length < people)
      senders.push(await world.invite(`shift${senders.length}`, "employee", []));
    const bytes = await picture();
    async function sendAll(person) {
      const { id } = await world.report(person);
      const upload = () => uploadPhoto(server.url, person, id, bytes);
      const statuses = await Promise.all(Array.from({ length: each }, upload));
      assert.deepEqual(statuses.sort(), Array(each).fill(201).fill(409, kept));
      assert.equal((await person.get(`/reports/${id}`)).photos.length, kept);
    }
    await watch(picture.name, () => Promise.all(senders.map(sendAll)));
    assertMemoryUnder(MOST_MEMORY);
  });
}
