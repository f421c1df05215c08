export { uploadPhoto } from "./api/photos";
export { photoFiles } from "./lib/photoFiles";
