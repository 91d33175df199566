/**
 * The kinds of record that can change. A write, a notice and a `data:changed` event each name the
 * ones that they change, and the app fetches again only what shows those.
 */
export const TOPICS = [
	"account",
	"applications",
	"appointments",
	"blocks",
	"budgets",
	"candidates",
	"consents",
	"feedback",
	"contracts",
	"hires",
	"listings",
	"moderation",
	"notices",
	"offers",
	"payslips",
	"posts",
	"profile",
	"resumes",
	"saved",
	"shifts",
	"shops",
	"threads",
];

/**
 * Gives `topics` back, or throws if one is unknown. A misspelt topic would otherwise leave screens
 * out of date with no error.
 */
export function knownTopics(topics) {
	const unknown = topics.find((topic) => !TOPICS.includes(topic));
	if (unknown) throw new Error(`Add "${unknown}" to domain/topics.js, or correct it.`);
	return topics;
}
