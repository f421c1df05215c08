import { usePrefetchQuery } from "@tanstack/react-query";
import { areasQuery } from "../../areas";
import { templatesQuery } from "../../forms";

/** Asks for the forms and the areas, unless the device has them already. */
export function useFormsAhead() {
  usePrefetchQuery(templatesQuery);
  usePrefetchQuery(areasQuery);
}
