import { shareFile } from "../utils/device/shareFile";
import { api } from "./httpClient";

export const fetchGoingRate = (query) => api.get("/wage-benchmark", query);

export const fetchReach = (query) => api.get("/reach", query);

export const fetchBudget = (shopId, query) => api.get(`/shops/${shopId}/budget`, query);

export const changeBudget = (shopId, changes) => api.put(`/shops/${shopId}/budget`, changes);

export const fetchReport = (shopId, month) => api.get(`/shops/${shopId}/hiring-report`, { month });

export async function exportReport(shopId, month) {
	const bytes = await api.get(`/shops/${shopId}/hiring-report.csv`, { month });
	await shareFile(`hiring-${month}.csv`, bytes, "text/csv");
}

export const fetchCostReport = (month) => api.get("/me/cost-report", { month });

/** `name` is "wage-ledger" or "work-hours". */
export async function exportLedger(name, query) {
	await shareFile(
		`${name}-${query.month}.csv`,
		await api.get(`/me/${name}.csv`, query),
		"text/csv",
	);
}

export const fetchHasHired = async () =>
	(await api.get("/me/hires", { as: "owner", limit: 1 })).items.length > 0;
