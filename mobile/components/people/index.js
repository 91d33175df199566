export { default as ApplicationSummary } from "./ApplicationSummary";
export { default as ApplyButton } from "./ApplyButton";
export { default as MyFit } from "./MyFit";
export { default as OfferDialog } from "./OfferDialog";
