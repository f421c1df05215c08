/** The areas in use, and any retired ones among `chosenIds`, so that those can be unticked. */
export const areaOptions = (areas, chosenIds) =>
  areas
    .filter(({ id, active }) => active || chosenIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
