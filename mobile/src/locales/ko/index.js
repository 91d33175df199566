import { TRADE_LABELS } from "@local-part-time-job/domain";
import account from "./account.json";
import chat from "./chat.json";
import common from "./common.json";
import hires from "./hires.json";
import finding from "./finding.json";
import hiring from "./hiring.json";
import listings from "./listings.json";
import map from "./map.json";
import moderation from "./moderation.json";
import notices from "./notices.json";
import papers from "./papers.json";
import people from "./people.json";
import photos from "./photos.json";
import posts from "./posts.json";
import privacy from "./privacy.json";
import publishing from "./publishing.json";
import reputation from "./reputation.json";
import safety from "./safety.json";
import settings from "./settings.json";
import shifts from "./shifts.json";
import shops from "./shops.json";
import trade from "./trade.json";

export default {
	account,
	chat,
	common,
	hires,
	finding,
	hiring,
	listings,
	map,
	moderation,
	notices,
	papers,
	people,
	photos,
	posts,
	privacy,
	publishing,
	reputation,
	safety,
	settings,
	shifts,
	shops,
	trade: { ...trade, ...TRADE_LABELS.ko },
};
