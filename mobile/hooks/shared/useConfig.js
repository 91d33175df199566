import { HOUR_MS, RATES } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { fetchConfig } from "../../services/configService";

const BUILT_IN = { rates: RATES, operator: {} };

/** The server's `{ rates, operator }`, or the rates built into the app until it has answered. */
export function useConfig() {
	return (
		useQuery({ queryKey: ["config"], queryFn: fetchConfig, staleTime: HOUR_MS }).data ?? BUILT_IN
	);
}
