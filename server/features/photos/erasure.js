export default { rows: { photos: ["ownerId"] } };
