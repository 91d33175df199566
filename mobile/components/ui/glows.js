/** The backdrop's two glows: each fades from `opacity` at its centre to nothing at radius `r`. */
export const GLOWS = [
	{ hue: "amber", opacity: 0.12, cx: "10%", cy: "0%", r: 320 },
	{ hue: "sky", opacity: 0.08, cx: "100%", cy: "100%", r: 260 },
];
