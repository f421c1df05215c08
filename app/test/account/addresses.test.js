import { addressesIn } from "../../src/features/admin/lib/addresses";

test.each([
  ["a@x.co, b@x.co", ["a@x.co", "b@x.co"]],
  ['"Díaz, Marta" <m@x.co>; Luis <l@x.co>', ['"Díaz, Marta" <m@x.co>', '"Luis" <l@x.co>']],
  ["7\tElena\tGómez\te@x.co\tBodega", ['"Elena Gómez" <e@x.co>']],
  ["e@x.co;Elena Gómez;Bodega", ['"Elena Gómez" <e@x.co>']],
  ['"Elena Gómez","e@x.co"', ['"Elena Gómez" <e@x.co>']],
  ['"e@x.co" <e@x.co>', ["e@x.co", "e@x.co"]],
  ["a@x.example, b.x.example, c@x.example", ["a@x.example", "b.x.example", "c@x.example"]],
  ["a@x.example; b.example", ["a@x.example", "b.example"]],
  ["b.x.example, <c@x.example>, d@", ["b.x.example", "c@x.example", "d@"]],
  ["ana.ruiz <a@x.co>, J.R. Díaz <j@x.co>", ['"ana.ruiz" <a@x.co>', '"J.R. Díaz" <j@x.co>']],
  ["Nombre\tCorreo\r\n\r\n", ["Nombre\tCorreo"]],
])("pasted people keep their names: %j", (pasted, people) => {
  expect(addressesIn(pasted)).toEqual(people);
  expect(addressesIn(people.join("\n"))).toEqual(people);
});
