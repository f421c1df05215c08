import { screen, waitFor } from "@testing-library/react-native";
import fc from "fast-check";
import { z } from "zod";
import { parseKnownParts } from "../../src/api/knownParts";
import { interceptRequests, press, renderApp, setOffline, signInAs, type } from "../support/app";
import { startServer } from "../support/server";

test("unknown words are blanked or left out, and all that is known is kept", () => {
  const word = z.enum(["a", "b"]);
  const schema = z.object({
    counts: z.partialRecord(word, z.number()),
    items: z.array(z.object({ kind: word, extra: word.nullable(), steps: z.array(word) })),
  });
  const any = fc.constantFrom("a", "b", "new");
  const items = fc.array(fc.record({ kind: any, extra: any, steps: fc.array(any) }));
  const isKnown = (value) => value !== "new";
  const check = (list) => {
    const expected = list
      .filter(({ kind }) => isKnown(kind))
      .map(({ kind, extra, steps }) => ({
        kind,
        extra: isKnown(extra) ? extra : null,
        steps: steps.filter(isKnown),
      }));
    const reply = JSON.parse(JSON.stringify({ counts: { a: 1, new: 2 }, items: list }));
    expect(parseKnownParts(schema, reply).data).toEqual({ counts: { a: 1 }, items: expected });
  };
  fc.assert(fc.property(items, check), { seed: 15 });
});

test("a reply that is broken, or unknown at its top, is still refused", () => {
  const item = z.object({ kind: z.enum(["a"]), count: z.number() });
  const schema = z.object({ user: item.nullable(), items: z.array(item) });
  const replies = [
    { user: null, items: [{ kind: "a", count: "many" }] },
    { user: null, items: [{ count: 1 }] },
    { user: { kind: "new", count: 1 }, items: [] },
  ];
  for (const reply of replies) expect(parseKnownParts(schema, reply).success).toBe(false);
});

test("a list with one unknown value shows the rest, and says that something is missing", async () => {
  const server = await startServer();
  const plant = await server.createPlant();
  for (const text of ["Known", "From the future"]) await plant.report(plant.employee, { text });
  await signInAs(server, plant.employee);
  interceptRequests(async (config, pass) => {
    const reply = await pass();
    if (config.url !== "/reports") return reply;
    const page = JSON.parse(reply.data);
    page.items.find(({ summary }) => summary !== "Known").category = "invented_later";
    return { ...reply, data: JSON.stringify(page) };
  });
  renderApp({ link: "osr://my-reports" });
  await screen.findByText(/need a newer version of the app/);
  await screen.findByText("Known");
  expect(screen.queryByText("From the future")).toBeNull();
});

test("an app that is too old is told to update, and its queue is still sent", async () => {
  const server = await startServer({ oldestApp: "900.0.0" });
  const plant = await server.createPlant();
  await signInAs(server, plant.employee);
  // Until it is upgraded, the server asks for no version.
  interceptRequests((config, pass) => {
    config.headers.delete("X-App-Version");
    return pass();
  });
  const app = renderApp();
  await press("Report an unsafe condition");
  await type("What did you see?", "Oil on the floor");
  await press(/^4 Serious/, "radio");
  await setOffline(true);
  await press("Submit");
  await screen.findByText("Will send when online");
  app.unmount();

  interceptRequests(null);
  await setOffline(false);
  renderApp();
  await screen.findByText("Update the app");
  await waitFor(async () =>
    expect((await plant.employee.get("/reports?mine=true")).items).toHaveLength(1),
  );
});
