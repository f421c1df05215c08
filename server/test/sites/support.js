import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

/** The plant's Warehouse and Workshop are in North, and South has a Warehouse of its own. */
export async function startWithSites(t) {
  const server = await startServer(t, { at: "2026-03-05T15:00:00Z" });
  const plant = await createPlant(server);
  const { admin, warehouse, workshop } = plant;
  const north = await admin.post("/sites", { name: "North", areaIds: [warehouse.id, workshop.id] });
  const south = await admin.post("/sites", { name: "South" });
  const southStore = await admin.post("/areas", { name: "Warehouse", siteId: south.id });
  const createForeign = () => createPlant(server, { domain: "other.example" });
  return { ...plant, server, north, south, southStore, createForeign };
}
