import { HOUR_MS } from "@local-part-time-job/domain";
import { sweepPhotos } from "./sweep.js";

export default function photoTimers(timers) {
	timers.every("sweep photos", HOUR_MS, sweepPhotos);
}
