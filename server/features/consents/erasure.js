export default { rows: { consents: ["userId"] } };
