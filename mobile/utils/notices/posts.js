import { formatWon } from "../text/format";
import { ofPost } from "./targets";

export default {
	same_day_post: { icon: "flash", hue: "rose", tab: "Home", target: ofPost("PostDetail") },
	saved_search: {
		icon: "search",
		hue: "amber",
		tab: "Home",
		title: "finding.notice",
		target: ofPost("PostDetail"),
	},
	post_closed_by_wage: {
		icon: "alert-circle",
		hue: "rose",
		tab: "Dashboard",
		target: ofPost("PostEditor"),
		words: (data) => ({ amount: formatWon(data.minimumHourlyWage) }),
	},
};
