export { default as Gallery } from "./Gallery";
export { default as Photo } from "./Photo";
export { default as PhotosField } from "./PhotosField";
export { default as ZoomablePhoto } from "./ZoomablePhoto";
