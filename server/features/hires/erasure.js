export default { spared: { hires: ["ownerId", "seekerId"] } };
