import assert from "node:assert/strict";
import { test } from "node:test";
import { heavyPhoto, hugePicture, phonePhoto, uploadPhoto } from "../bench/crowds.js";
import { watchedServer } from "./support/watched.js";

test("crowds of photos stay under 300 MiB, make no danger wait, and lose none", async (t) => {
  const { server, world, watch, assertMemoryUnder } = await watchedServer(t);
  const shift = [];
  while (shift.length < 60) shift.push(await world.invite(`shift${shift.length}`, "employee", []));
  const CROWDS = [
    { people: shift, each: 2, picture: phonePhoto, kept: 2 },
    { people: [world.employee], each: 40, picture: hugePicture, kept: 5 },
    { people: [world.employee], each: 100, picture: heavyPhoto, kept: 5 },
  ];
  for (const { people, each, picture, kept } of CROWDS) {
    const bytes = await picture();
    async function sendAll(person) {
      const { id } = await world.report(person);
      const upload = () => uploadPhoto(server.url, person, id, bytes);
      const statuses = await Promise.all(Array.from({ length: each }, upload));
      assert.deepEqual(statuses.sort(), Array(each).fill(201).fill(409, kept));
      assert.equal((await person.get(`/reports/${id}`)).photos.length, kept);
    }
    await watch(picture.name, () => Promise.all(people.map(sendAll)));
  }
  assertMemoryUnder(300);
});
