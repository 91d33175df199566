// These helpers build a notice's `target`, a function from its data to `{ screen, params, role? }`.
export const ofPost = (screen) => (data) => ({ screen, params: { id: data.postId } });

export const seekerTab = (list) => () => ({
	screen: "Tabs",
	params: { screen: "Applications", params: { list } },
	role: "seeker",
});
