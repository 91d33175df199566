export default { rows: { applications: ["seekerId"] }, spared: { applications: ["ownerId"] } };
