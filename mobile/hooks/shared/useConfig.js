import { HOUR_MS, RATES } from "@local-part-time-job/domain";
import { fetchConfig } from "../../services/configService";
import { useQueryData } from "./useQueryData";

const BUILT_IN = { rates: RATES, operator: {} };

/**
 * Returns the server's `{ rates, operator }`. Until it answers, the app's built-in rates are used.
 */
export function useConfig() {
	return (
		useQueryData({ queryKey: ["config"], queryFn: fetchConfig, staleTime: HOUR_MS }) ?? BUILT_IN
	);
}
