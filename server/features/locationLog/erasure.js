// A batch that is waiting in memory can still name an account that has just been deleted, so those
// rows are dropped without an error.
export default { rows: { locationUses: ["userId"] }, skipsDeleted: true };
