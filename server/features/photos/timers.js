import { HOUR_MS, MINUTE_MS } from "@local-part-time-job/domain";
import { sweepFiles, sweepPhotos } from "./sweep.js";

export default function photoTimers(timers) {
	timers.inBatches("sweep photos", HOUR_MS, sweepPhotos);
	timers.inBatches("sweep photo files", MINUTE_MS, sweepFiles);
}
