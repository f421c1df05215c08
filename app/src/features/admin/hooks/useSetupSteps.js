import { useMe } from "../../../hooks/useMe";
import { useTemplates } from "../../forms";
import { useReports } from "../../reports";
import { useUsers } from "./useUsers";

const firstItems = (query) => query.data?.pages[0].items;

/** Whether anyone besides the founder has been invited; undefined until that is known. */
export function useHasTeam() {
  const users = firstItems(useUsers({ limit: 2 }));
  return users && users.length > 1;
}

/** The way from an empty organisation to its first report; null until all of it is known. */
export function useSetupSteps() {
  const { org } = useMe();
  const forms = useTemplates().data;
  const hasTeam = useHasTeam();
  const reports = firstItems(useReports({ limit: 1 }));
  if (!forms || hasTeam === undefined || !reports) return null;
  return [
    { name: "form", screen: "Templates", done: forms.length > 0 },
    { name: "people", screen: "Invite", done: hasTeam },
    {
      name: "emergency",
      screen: "Organisation",
      done: Boolean(org.emergencyPhone || org.emergencyInstruction),
    },
    { name: "report", screen: "Home", done: reports.length > 0 },
  ];
}
