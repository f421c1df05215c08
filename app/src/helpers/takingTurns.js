/** A function that runs the work given to it one at a time, in order. */
export function takingTurns() {
  let last = Promise.resolve();
  return (work) => (last = last.then(work, work));
}
