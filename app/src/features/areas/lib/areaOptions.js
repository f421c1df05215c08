/** An area, a site or a shift as a choice. */
export const namedOption = ({ id, name, group }) => ({ value: id, label: name, group });

/** The areas in use, and any retired ones among `chosenIds`, so that those can be unticked. */
export const areaOptions = (areas, chosenIds) =>
  areas.filter(({ id, active }) => active || chosenIds.includes(id)).map(namedOption);

/** Gives a test of whether an area is in use. With no list at hand, every area is taken to be. */
export const isInUseAmong = (areas) => (id) =>
  !areas || areas.some((area) => area.id === id && area.active);
