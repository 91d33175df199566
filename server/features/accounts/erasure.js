export default { spared: { sessions: ["userId"] } };
