import {
	besideVisibleFields,
	listingAsTyped,
	listingChanges,
	listingForm,
	regionAfterMove,
	tryCheck,
} from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { changeListing, createListing, fetchListingToEdit } from "../../services/listingService";
import { useTranslation } from "../../src/locales/useTranslation";
import { confirm } from "../../src/stores/useConfirmStore";
import {
	addPhotoToDraft,
	dropListingDraft,
	keepListingDraft,
	readListingDraft,
	storedListingDraft,
	useListingStore,
} from "../../src/stores/useListingStore";
import { useEditorForm } from "../shared/useEditorForm";
import { useSteps } from "../shared/useSteps";
import { useListingQuestions } from "./useListingQuestions";

export const LISTING_STEPS = [
	{ name: "place", fields: ["confidential", "title", "addressText", "lat", "lng"] },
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
	{ name: "story", fields: ["description", "photoUrls"] },
];

/** Stores each change as a draft, and picks up photos whose uploads began on an earlier visit. */
function useDraftKeeping({ watch, getValues, setValue }, base) {
	// When the whole form is reset, `name` is undefined, and that must not create a draft.
	useEffect(
		() => watch((values, { name }) => name && keepListingDraft(base, values)).unsubscribe,
		[watch, base],
	);
	useEffect(
		() =>
			useListingStore.subscribe(() => {
				const stored = storedListingDraft(base)?.values.photoUrls ?? [];
				if (stored.length > getValues("photoUrls").length) setValue("photoUrls", stored);
			}),
		[getValues, setValue, base],
	);
}

/** The region that was picked for one town is dropped when the address moves to another. */
function useRegionOfAddress({ watch, getValues, setValue }) {
	useEffect(() => {
		let from = getValues("addressText");
		return watch(({ addressText, region }, { name }) => {
			if (name !== "addressText") return;
			const moved = regionAfterMove(region, from, addressText);
			from = addressText;
			if (moved !== region) setValue("region", moved);
		}).unsubscribe;
	}, [watch, getValues, setValue]);
}

/**
 * Builds the form that edits `listing` or creates one. Each change is kept on the device as a
 * draft.
 */
export function useListingEditor(listing) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [draft] = useState(() => readListingDraft(listing));
	const [base] = useState(draft?.base ?? listing);
	const steps = useSteps(LISTING_STEPS);
	const cleanFields = () => tryCheck(listingForm, form.getValues()).value;
	const form = useEditorForm({
		schema: listingForm,
		defaultValues: draft?.values ?? listingAsTyped(listing),
		record: base,
		changes: ["listings"],
		read: () => fetchListingToEdit(listing.id),
		create: createListing,
		change(id, changes, version) {
			// The server clears the region when the address moves, unless the region is sent again.
			const fields = changes.addressText ? { region: cleanFields()?.region, ...changes } : changes;
			return changeListing(id, listing ? listingChanges(listing, fields) : fields, version);
		},
		success: t(listing ? "common.saved" : "listings.editor.published"),
		onInvalid: steps.showFaults,
		onRefused(error) {
			if (error.fields) error.fields = besideVisibleFields(error.fields, form.getValues());
		},
		onDone({ id }) {
			dropListingDraft(listing);
			if (listing) navigation.goBack();
			else navigation.replace("ListingDetail", { id });
		},
	});
	const questionsAbout = useListingQuestions(form, listing);
	useDraftKeeping(form, base);
	useRegionOfAddress(form);

	return {
		form,
		steps,
		draft,
		/** These props go to the PhotosField, whose uploads continue after the editor is left. */
		uploads: {
			onStart: () => keepListingDraft(base, form.getValues()),
			onUploaded: (url) => addPhotoToDraft(listing, url),
		},
		async save() {
			// If any field is invalid, no questions are asked, and submitting points out the field.
			const clean = cleanFields();
			for (const { fields = [], ...question } of clean ? questionsAbout(clean) : []) {
				if (!(await confirm(question))) return steps.showFaults(fields);
			}
			form.submit();
		},
	};
}
