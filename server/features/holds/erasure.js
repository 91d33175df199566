export default { rows: { holds: ["authorId"], operators: ["userId"] } };
