// Where notices lead. Each gives a function from a notice's data to `{ screen, params, role? }`.
export const ofPost = (screen) => (data) => ({ screen, params: { id: data.postId } });

export const seekerTab = (list) => () => ({
	screen: "Tabs",
	params: { screen: "Applications", params: { list } },
	role: "seeker",
});
