import { listingAsTyped, listingForm } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { createListing, changeListing } from "../services/premisesService";
import {
	usePremisesStore,
	keepListingDraft,
	dropListingDraft,
} from "../src/stores/usePremisesStore";
import { useSchemaForm } from "./useSchemaForm";
import { useSteps } from "./useSteps";

export const LISTING_STEPS = [
	{ name: "place", fields: ["title", "addressText", "lat", "lng"] },
	{
		name: "money",
		fields: [
			"dealType",
			"price",
			"deposit",
			"keyMoney",
			"monthlyRent",
			"maintenanceFee",
			"monthlySales",
			"monthlyProfit",
		],
	},
	{
		name: "space",
		fields: [
			"areaM2",
			"floor",
			"buildingUse",
			"trade",
			"seats",
			"fittings",
			"region",
			"leaseEndsOn",
			"landlordConsent",
			"moveInOn",
		],
	},
	{ name: "story", fields: ["description", "photoUrls", "confidential"] },
];

/** The editor's form for a listing, or for a new one. Each change is kept on the device as a draft. */
export function useListingEditor(listing) {
	const navigation = useNavigation();
	const key = listing?.id ?? "new";
	const [draft, setDraft] = useState(() => usePremisesStore.getState().drafts[key]);
	const steps = useSteps(LISTING_STEPS);
	const form = useSchemaForm({
		schema: listingForm,
		defaultValues: draft ?? listingAsTyped(listing),
		save: (fields) => (listing ? changeListing(listing.id, fields) : createListing(fields)),
		onInvalid: steps.showFaults,
		onDone({ id }) {
			dropListingDraft(key);
			if (listing) navigation.goBack();
			else navigation.replace("ListingDetail", { id });
		},
	});

	const { watch, getFieldState, trigger } = form;
	useEffect(
		() =>
			watch((values, { name }) => {
				if (!name) return;
				keepListingDraft(key, values);
				// A problem found by Next would otherwise stay until the form is submitted.
				if (getFieldState(name).invalid) trigger(name);
			}).unsubscribe,
		[watch, getFieldState, trigger, key],
	);

	return {
		form,
		steps,
		isResumed: Boolean(draft),
		async next() {
			if (await trigger(LISTING_STEPS[steps.current].fields, { shouldFocus: true }))
				steps.goTo(steps.current + 1);
		},
		startOver() {
			form.reset(listingAsTyped(listing));
			dropListingDraft(key);
			setDraft(undefined);
			steps.goTo(0);
		},
	};
}
