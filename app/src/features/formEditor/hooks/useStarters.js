import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { fetchStarters } from "../../forms";

export const useStarters = (language) =>
  useQuery({
    queryKey: ["starters", language],
    queryFn: () => fetchStarters(language),
    placeholderData: keepPreviousData,
  });
