/**
 * A waiting line in which people take turns, so that nobody's hundred requests stand in front of
 * someone else's one. A person has at most `each` turns at once, and all turns together weigh at
 * most `capacity`.
 */
export function createLine({ each, capacity = Infinity }) {
  const people = new Map();
  /** Those who wait and are under their own limit, in the order in which they will be served. */
  const next = new Set();
  let weighed = 0;

  function update(person) {
    if (person.waiting.size > 0 && person.turns < each) next.add(person);
    else next.delete(person);
    if (person.waiting.size + person.turns === 0) people.delete(person.key);
  }

  function serve() {
    for (const person of next) {
      const [place] = person.waiting;
      if (weighed > 0 && weighed + place.weight > capacity) return;
      person.waiting.delete(place);
      person.turns += 1;
      weighed += place.weight;
      next.delete(person);
      update(person);
      place.start();
    }
  }

  /**
   * Calls `start` when it is the turn of `key`. Returns a function that ends the turn or the wait.
   */
  function join(key, weight, start) {
    if (!people.has(key)) people.set(key, { key, turns: 0, waiting: new Set() });
    const person = people.get(key);
    const place = { weight, start };
    person.waiting.add(place);
    update(person);
    serve();
    let left = false;
    return function leave() {
      if (left) return;
      left = true;
      if (!person.waiting.delete(place)) {
        person.turns -= 1;
        weighed -= weight;
      }
      update(person);
      // The next turn does not start at once, so that requests which have arrived meanwhile are
      // read first.
      if (next.size > 0) setImmediate(serve);
    };
  }

  return { join, waitingFor: (key) => people.get(key)?.waiting.size ?? 0 };
}
