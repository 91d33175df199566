import { listingAsTyped, listingChanges, listingForm } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { changeListing, createListing, fetchListing } from "../../services/listingService";
import {
	dropListingDraft,
	keepListingDraft,
	readListingDraft,
} from "../../src/stores/useListingStore";
import { confirm } from "../../src/stores/useConfirmStore";
import { useSecretsIn } from "./useListingSecrets";
import { useEditorForm } from "../shared/useEditorForm";
import { useSteps } from "../shared/useSteps";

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

/** The question to put before a save that would tell more than the seller may mean to, if any. */
function useDisclosureQuestion(form, listing) {
	const { t } = useTranslation();
	const secrets = useSecretsIn(form, ["title", "description"]);
	const isConfidential = useWatch({ control: form.control, name: "confidential" });
	if (listing?.confidential && !isConfidential)
		return {
			title: t("listings.editor.publicTitle"),
			message: t("listings.editor.publicMessage"),
			confirmLabel: t("listings.editor.makePublic"),
		};
	return (
		secrets && {
			title: t("listings.editor.givenAwayTitle"),
			message: t("listings.editor.givenAway", { secrets }),
			confirmLabel: t("listings.editor.anyway"),
		}
	);
}

/** The editor's form for a listing, or for a new one. Each change is kept on the device as a draft. */
export function useListingEditor(listing) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [draft, setDraft] = useState(() => readListingDraft(listing));
	const [base, setBase] = useState(draft ? draft.base : listing);
	const steps = useSteps(LISTING_STEPS);
	const form = useEditorForm({
		schema: listingForm,
		defaultValues: draft?.values ?? listingAsTyped(listing),
		changes: ["listings"],
		// With no base to compare with, every field that differs from the listing is pointed out.
		record: listing && (base ?? { id: listing.id }),
		read: () => fetchListing(listing.id),
		create: createListing,
		change: (id, fields) => changeListing(id, listing ? listingChanges(listing, fields) : fields),
		onRefused({ fields }) {
			// A transfer has no price field: its price is typed as key money.
			if (fields?.price && form.getValues("dealType") !== "sale")
				form.setError("keyMoney", { type: "server", message: fields.price });
		},
		success: t(listing ? "common.saved" : "listings.editor.published"),
		onInvalid: steps.showFaults,
		onDone({ id }) {
			dropListingDraft(listing);
			if (listing) navigation.goBack();
			else navigation.replace("ListingDetail", { id });
		},
	});
	const question = useDisclosureQuestion(form, listing);

	const { watch, trigger } = form;
	useEffect(
		// A reset names no field, and must not make a draft.
		() => watch((values, { name }) => name && keepListingDraft(listing, values, base)).unsubscribe,
		[watch, listing, base],
	);

	return {
		form,
		steps,
		draft,
		async save() {
			// With a faulty field there is nothing to ask yet: submitting only points it out.
			if (question && (await trigger()) && !(await confirm(question))) return;
			form.submit();
		},
		discardDraft() {
			form.reset(listingAsTyped(listing));
			form.startFrom(listing);
			setBase(listing);
			dropListingDraft(listing);
			setDraft(null);
		},
	};
}
