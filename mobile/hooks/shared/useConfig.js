import { HOUR_MS, RATES } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { fetchConfig } from "../../services/configService";

const BUILT_IN = { rates: RATES, operator: {} };

/**
 * Returns the server's `{ rates, operator }`. Until it answers, the app's built-in rates are used.
 */
export function useConfig() {
	return (
		useQuery({ queryKey: ["config"], queryFn: fetchConfig, staleTime: HOUR_MS }).data ?? BUILT_IN
	);
}
