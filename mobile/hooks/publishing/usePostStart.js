import {
	chosenFieldsOf,
	postRecord,
	repeatPost,
	touchesNight,
	tryCheck,
	VENUES,
	wageFloor,
} from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";
import { today } from "../../utils/text/format";
import { formatTrade } from "../../utils/text/postText";
import { useConfig } from "../shared/useConfig";
import { useFresh } from "../shared/useFresh";
import { usePost } from "../posts/usePosts";
import { useMyShops } from "../shops/useShops";

/** Every field of a post that has a default, at that default. */
const DEFAULTS = Object.fromEntries(
	Object.entries(postRecord.fields).map(([name, field]) => [name, field.safeParse(undefined).data]),
);

/** The editor's values for a post at `shop` of which nothing is known yet. */
export const blankPost = (shop, rates) => ({
	...DEFAULTS,
	shopId: shop.id,
	title: "",
	category: VENUES[shop.category].hires,
	period: "long",
	startDate: today(),
	weekdays: [1, 2, 3, 4, 5],
	startTime: "11:00",
	endTime: "15:00",
	hourlyWage: wageFloor({ startDate: today() }, today(), rates),
});

/** The plan is a route parameter, which a link can set to anything, so it is checked before use. */
function readPlan(plan) {
	try {
		return tryCheck(postRecord.change, JSON.parse(plan)).value;
	} catch {
		return undefined;
	}
}

function startOf({ id, shopId, plan }, { shops, source, rates }) {
	if (id) return { post: source, values: chosenFieldsOf(source), step: "job" };
	if (source)
		return { values: repeatPost(chosenFieldsOf(source), { now: Date.now(), rates }), step: "pay" };
	const blank = blankPost(shops.find((shop) => shop.id === shopId) ?? shops[0], rates);
	const planned = readPlan(plan);
	if (!planned) return { values: blank, step: "template" };
	const values = { ...blank, ...planned };
	const title = values.title || t("publishing.editor.planTitle", { trade: formatTrade(values) });
	return { values: { ...values, title, adultsOnly: touchesNight(values) }, step: "pay" };
}

/**
 * Works out what the editor opens with, as a query whose `data` is `{ shops, values, step, post?
 * }`. The params name a post to edit (`id`), a post to copy (`from`), a `plan` from the calculator,
 * or at most a `shopId` for a blank post.
 */
export function usePostStart(params) {
	const { rates } = useConfig();
	const shops = useMyShops();
	const sourceId = params.id ?? params.from;
	const source = useFresh(usePost(sourceId, { enabled: Boolean(sourceId) }));

	if (!shops.data) return shops;
	if (shops.data.length === 0) return { data: { shops: [] } };
	if (sourceId && !source.data) return source;
	const start = startOf(params, { shops: shops.data, source: source.data, rates });
	return { data: { shops: shops.data, ...start } };
}
