/**
 * For the first word of each query key, the topics whose changes alter its answer. The topics are
 * listed in domain/topics.js. A row for a key's first two words takes the place of that one.
 */
const QUERY_TOPICS = {
	applicants: ["applications", "offers", "hires", "posts", "shops"],
	applications: ["applications", "offers", "hires", "posts", "shops"],
	blocks: ["blocks"],
	budget: ["budgets", "hires", "posts", "shops"],
	candidates: ["candidates", "hires"],
	clockCode: [],
	config: [],
	contracts: ["contracts", "hires"],
	costReport: ["payslips", "shifts", "hires", "budgets", "shops"],
	cover: [],
	console: ["moderation"],
	eateries: ["shops", "posts"],
	goingRate: ["posts", "shops"],
	hires: ["hires"],
	hiringReport: ["applications", "offers", "hires", "budgets", "posts", "shops"],
	listings: ["listings"],
	notices: ["notices", "shifts", "applications", "offers", "posts", "shops"],
	"notices list": [
		"notices",
		"shifts",
		"applications",
		"offers",
		"hires",
		"posts",
		"shops",
		"listings",
	],
	offers: ["offers", "hires", "posts", "shops"],
	papersDue: ["contracts", "payslips", "shifts", "hires"],
	payslips: ["payslips", "shifts", "hires", "shops"],
	posts: ["posts", "shops", "applications", "offers", "hires"],
	"posts counts": ["posts", "shops"],
	"posts nearby": ["posts", "shops"],
	reach: ["profile", "shops"],
	recommendations: ["profile", "applications", "offers", "posts", "shops"],
	reminders: ["shifts", "hires", "appointments"],
	resumes: ["resumes"],
	saved: ["saved"],
	"saved posts": ["saved", "posts", "shops"],
	shifts: ["shifts", "hires", "applications", "offers", "posts", "shops"],
	shops: ["shops", "posts", "account"],
	standing: ["moderation", "listings", "posts", "shops"],
	talent: ["profile", "shops"],
	talentProfile: ["profile"],
	threads: ["threads", "applications", "offers", "hires", "listings", "posts", "shops"],
};

/** Undefined for a key that has no row. */
export const topicsShownBy = ([first, second]) =>
	QUERY_TOPICS[`${first} ${second}`] ?? QUERY_TOPICS[first];
