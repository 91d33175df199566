import { HOUR_MS } from "@local-part-time-job/domain";
import { remindOfHealthCertificates } from "./healthReminder.js";

export default function talentTimers(timers) {
	timers.every("remind of health certificates", HOUR_MS, remindOfHealthCertificates);
}
