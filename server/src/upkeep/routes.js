import { upkeepState } from "@osr/domain/upkeep";
import { mailTrouble } from "../mail/failures.js";
import { startUpkeep } from "./job.js";

export default async function upkeepRoutes(app) {
  const storageState = startUpkeep(app.ctx);
  app.get(
    "/upkeep",
    {
      config: { access: "manageOrganisation" },
      schema: {
        summary: "The last backup, the free space, and mail that is not arriving",
        response: { 200: upkeepState },
      },
    },
    async ({ org }) => ({ ...(await storageState()), mail: await mailTrouble(app.ctx.db, org.id) }),
  );
}
