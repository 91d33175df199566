export default { rows: { offers: ["seekerId", "ownerId"] } };
