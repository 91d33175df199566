export { default as LocationBanner } from "./LocationBanner";
export { default as NearbyList } from "./NearbyList";
export { default as OriginBar } from "./OriginBar";
export { default as OriginButton } from "./OriginButton";
export { default as PinMap } from "./PinMap";
export { default as PointField } from "./PointField";
export { default as ViewToggle } from "./ViewToggle";
