import { MINUTE_MS } from "@local-part-time-job/domain";
import { expireOffers } from "./expiry.js";

export default function offerTimers(timers) {
	timers.every("expire offers", MINUTE_MS, expireOffers);
}
