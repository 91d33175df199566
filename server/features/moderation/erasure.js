export default { rows: { reports: ["authorId"] }, spared: { reports: ["reporterId"] } };
