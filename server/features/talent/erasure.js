export default { rows: { talentProfiles: ["userId"], resumes: ["userId"] } };
