export { default as ErrorBoundary } from "./ErrorBoundary";
export { default as InboxRow } from "./InboxRow";
export { default as LastUpdated } from "./LastUpdated";
export { default as QueryList } from "./QueryList";
export { default as QueryScreen } from "./QueryScreen";
export { default as QueryView } from "./QueryView";
export { default as QueryFallback, hasData } from "./QueryFallback";
export { default as RadiusPills } from "./RadiusPills";
export { default as WiderRadiusButton } from "./WiderRadiusButton";
