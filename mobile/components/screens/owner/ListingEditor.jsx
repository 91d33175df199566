import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useFresh } from "../../../hooks/shared/useFresh";
import { LISTING_STEPS, useListingEditor } from "../../../hooks/listings/useListingEditor";
import { useListing } from "../../../hooks/listings/useListings";
import { useTranslation } from "../../../src/locales/useTranslation";
import { dropListingDraft } from "../../../src/stores/useListingStore";
import { FooterShield, StepsFooter } from "../../form";
import DraftBanner from "../../listings/editor/DraftBanner";
import MoneyStep from "../../listings/editor/MoneyStep";
import PlaceStep from "../../listings/editor/PlaceStep";
import SpaceStep from "../../listings/editor/SpaceStep";
import StoryStep from "../../listings/editor/StoryStep";
import { QueryScreen } from "../../shared";
import { Screen, Stepper } from "../../ui";

const STEP_VIEWS = { place: PlaceStep, money: MoneyStep, space: SpaceStep, story: StoryStep };

function Editor({ listing, title, onDiscard }) {
	const { t } = useTranslation();
	const { form, steps, draft, uploads, save } = useListingEditor(listing);
	const { errors } = useFormState({ control: form.control });
	const Step = STEP_VIEWS[LISTING_STEPS[steps.current].name];
	return (
		<Screen
			scroll
			scrollKey={steps.current}
			title={title}
			top={
				<Stepper
					labels={LISTING_STEPS.map(({ name }) => t(`listings.editor.step.${name}`))}
					current={steps.current}
					faulty={steps.stepsHolding(Object.keys(errors))}
					onChange={steps.goTo}
				/>
			}
			footer={
				<>
					<StepsFooter
						form={form}
						steps={steps}
						isNew={!listing}
						saveLabel={listing ? undefined : t("listings.editor.publish")}
						onSave={save}
					/>
					<FooterShield step={steps.current} />
				</>
			}
		>
			{draft && steps.current === 0 && <DraftBanner draft={draft} onDiscard={onDiscard} />}
			<Step form={form} uploads={uploads} />
		</Screen>
	);
}

export default function ListingEditor({ route }) {
	const { t } = useTranslation();
	const id = route.params?.id;
	const query = useFresh(useListing(id));
	const title = t(id ? "listings.editor.edit" : "listings.add");
	// Discarding a draft mounts a new editor, which begins from the listing as it is now.
	const [discards, setDiscards] = useState(0);
	function discard() {
		dropListingDraft({ id });
		setDiscards(discards + 1);
	}
	const editorOf = (listing) => (
		<Editor key={discards} listing={listing} title={title} onDiscard={discard} />
	);
	if (!id) return editorOf();
	return (
		<QueryScreen query={query} title={title}>
			{editorOf}
		</QueryScreen>
	);
}
