import { useMutation, useQueryClient } from "@tanstack/react-query";
import { startAt } from "../../../helpers/incomingLink";
import { meQuery } from "../../../hooks/useMe";
import { lateModule, useModule } from "../../../hooks/useModule";
import { useWrite } from "../../../hooks/useWrite";
import { changeOrganisation, createOrganisation } from "../api/organisation";

export function useCreateOrganisation() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: createOrganisation,
    onSuccess: () => startAt("admin"),
    // After a failure too: the organisation may exist although its reply was lost.
    onSettled: () => client.invalidateQueries({ queryKey: meQuery.queryKey }),
  });
}

export const useChangeOrganisation = () => useWrite(changeOrganisation, { changes: ["me"] });

const places = lateModule("places", () => import("../lib/places"));

/** The lists of countries and time zones, which few screens need. */
export const usePlaces = () => useModule(places);
