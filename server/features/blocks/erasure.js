export default { rows: { blocks: ["blockerId", "blockedId"] } };
