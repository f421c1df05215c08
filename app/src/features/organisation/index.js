export { PlaceFields } from "./components/PlaceFields";
export { useChangeOrganisation, useCreateOrganisation } from "./hooks/useOrganisation";
export { usePlaces } from "./hooks/usePlaces";
