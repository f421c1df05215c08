export { photoDataUri, uploadPhoto } from "./api/photos";
export { PhotoPicker } from "./components/PhotoPicker";
export { PhotoStrip } from "./components/PhotoStrip";
export { usePhotoUri } from "./hooks/usePhotoUri";
export { photoFiles } from "./lib/photoFiles";
export { recoverPhotos } from "./lib/picking";
