export default { rows: { askBackRefusals: ["seekerId", "ownerId"] } };
