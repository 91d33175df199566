// A shop takes its posts with it.
export default { rows: { shops: ["ownerId"] } };
