import { sendingPass } from "@osr/domain/guests";
import { api } from "../../../api/client";

export const fetchSendingPass = () => api.post("/me/sending-pass", {}, sendingPass);
