import { budgetRecord, groupDigits, monthOf, workingWeekdays } from "@local-part-time-job/domain";
import { useRoute } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import {
	changeBudget,
	exportLedger,
	exportReport,
	fetchBudget,
	fetchCostReport,
	fetchGoingRate,
	fetchHasHired,
	fetchReach,
	fetchReport,
} from "../../services/hiringService";
import { useAction } from "../shared/useAction";
import { useSchemaForm } from "../shared/useSchemaForm";
import { useMyShops } from "../shops/useShops";
import { useQueryData } from "../shared/useQueryData";

/**
 * The owner's `shops`, and the `shop` that a tool is working on, which is undefined if the owner
 * has none.
 */
export function useChosenShop() {
	const query = useMyShops();
	const [id, choose] = useState(useRoute().params?.shopId);
	const shops = query.data ?? [];
	return { query, shops, shop: shops.find((shop) => shop.id === id) ?? shops[0], choose };
}

export function useGoingRate({ lat, lng }, category, radiusKm) {
	const query = { lat, lng, category, radiusKm };
	return useQuery({ queryKey: ["goingRate", query], queryFn: () => fetchGoingRate(query) });
}

export function useReach(shop, plan, radiusKm) {
	const { category, period } = plan;
	const query = { shopId: shop?.id, category, period, weekdays: workingWeekdays(plan), radiusKm };
	return useQuery({
		queryKey: ["reach", query],
		queryFn: () => fetchReach(query),
		enabled: Boolean(shop && category),
	});
}

export function useBudget(shop, startDate, exceptPostId) {
	const query = { month: monthOf(startDate), exceptPostId };
	return useQuery({
		queryKey: ["budget", "commitments", shop?.id, query],
		queryFn: () => fetchBudget(shop.id, query),
		enabled: Boolean(shop),
	});
}

export const useBudgetForm = (shopId, { monthlyBudget, advertPrice }, onDone) =>
	useSchemaForm({
		schema: budgetRecord.create,
		defaultValues: {
			monthlyBudget: monthlyBudget && groupDigits(monthlyBudget),
			advertPrice: advertPrice && groupDigits(advertPrice),
		},
		changes: ["budgets"],
		save: (changes) => changeBudget(shopId, changes),
		onDone,
	});

export const useReport = (shopId, month) =>
	useQuery({
		queryKey: ["hiringReport", shopId, month],
		queryFn: () => fetchReport(shopId, month),
	});

export const useReportExport = (shopId, month) =>
	useAction(() => exportReport(shopId, month), { changes: [] });

export const useCostReport = (month) =>
	useQuery({ queryKey: ["costReport", month], queryFn: () => fetchCostReport(month) });

export const useLedgerExport = (name, query) =>
	useAction(() => exportLedger(name, query), { changes: [] });

export const useHasHired = () =>
	useQueryData({ queryKey: ["hires", "any"], queryFn: fetchHasHired });
