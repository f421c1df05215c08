import { useQuery } from "@tanstack/react-query";
import { fetchActionCounts } from "../../api/actions";

export const useActionCounts = () =>
  useQuery({ queryKey: ["actions", "counts"], queryFn: fetchActionCounts });
