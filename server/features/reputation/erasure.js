export default { rows: { shopTags: ["seekerId"], praise: ["seekerId", "ownerId"] } };
