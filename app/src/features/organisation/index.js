export { PlaceFields } from "./components/PlaceFields";
export { useChangeOrganisation, useCreateOrganisation, usePlaces } from "./hooks/useOrganisation";
