// A batch can still hold the uses of an account that has just been deleted.
export default { rows: { locationUses: ["userId"] }, skipsDeleted: true };
