export default { rows: { savedPosts: ["userId"], savedSearches: ["userId"] } };
