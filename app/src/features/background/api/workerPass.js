import { workerPass } from "@osr/domain/guests";
import { send } from "../../../api/transport";

/** The pass of the session in this browser's cookies, or null if that is over or someone else's. */
export async function fetchWorkerPass({ server, userId }) {
  try {
    const request = { server, method: "post", url: "/auth/sending-pass", data: {} };
    const pass = await send({ ...request, schema: workerPass });
    return pass.userId === userId ? { ...pass, server } : null;
  } catch (error) {
    if (["unauthorized", "refused"].includes(error.kind)) return null;
    throw error;
  }
}
