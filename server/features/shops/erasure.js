// Deleting a shop also deletes its posts.
export default { rows: { shops: ["ownerId"] } };
