import { useQuery } from "@tanstack/react-query";
import { useWrite } from "../../../hooks/useWrite";
import { deleteSchedule, fetchSchedules, saveSchedule } from "../api/schedules";

export const useSchedules = () => useQuery({ queryKey: ["schedules"], queryFn: fetchSchedules });

const changes = ["schedules", "reminders"];

/** Adds a schedule, or changes the one whose `id` is given. */
export const useSaveSchedule = () =>
  useWrite((input, clientId) => saveSchedule(input.id ? input : { ...input, clientId }), {
    changes,
    amend: (saved) => saveSchedule({ ...saved.changes, id: saved.id }),
  });

export const useDeleteSchedule = () => useWrite(deleteSchedule, { changes });
