import { pageOf } from "@osr/domain/fields";
import { poster } from "@osr/domain/guests";
import { api } from "../../../api/client";
import { fetchEveryPage } from "../../../api/paging";

export const fetchPosters = () => fetchEveryPage("/posters", pageOf(poster));

const addPoster = ({ id }) => api.post("/posters", { areaId: id }, poster);

/** The posters as the server has them now, with a new one for each of `areas` that had none. */
export async function completePosters(areas) {
  const posters = await fetchPosters();
  for (const area of areas) {
    if (!posters.some(({ areaId }) => areaId === area.id)) posters.push(await addPoster(area));
  }
  return posters;
}

/** It asks which keys are left, so it can be repeated after a lost reply. */
export async function withdrawPosters(area) {
  for (const { key, areaId } of await fetchPosters()) {
    if (areaId === area.id) await api.delete(`/posters/${key}`, null);
  }
}
