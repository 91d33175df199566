// A shop takes its posts and its budget with it.
export default { rows: { shops: ["ownerId"] } };
