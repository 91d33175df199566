export default { rows: { reviews: ["authorId"] } };
