export { default as NearbyList } from "./NearbyList";
export { default as OriginBar } from "./OriginBar";
export { default as PinMap } from "./PinMap";
export { default as PointField } from "./PointField";
export { default as ViewToggle } from "./ViewToggle";
