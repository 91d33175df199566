export { default as ReportDialog } from "./ReportDialog";
export { default as SafetyMenu } from "./SafetyMenu";
