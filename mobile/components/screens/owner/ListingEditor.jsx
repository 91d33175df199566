import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LISTING_STEPS, useListingEditor } from "../../../hooks/useListingEditor";
import { useListing } from "../../../hooks/useListings";
import DraftBanner from "../../premises/editor/DraftBanner";
import MoneyStep from "../../premises/editor/MoneyStep";
import PlaceStep from "../../premises/editor/PlaceStep";
import SpaceStep from "../../premises/editor/SpaceStep";
import StoryStep from "../../premises/editor/StoryStep";
import { QueryScreen } from "../../shared";
import { Button, Screen, Stepper } from "../../ui";

const STEP_VIEWS = { place: PlaceStep, money: MoneyStep, space: SpaceStep, story: StoryStep };

/** A new listing is led through every step; a change can be saved from any. */
function Footer({ editor: { form, steps, next, save }, isNew }) {
	const { t } = useTranslation();
	const saveButton = (
		<Button
			grow
			label={t(isNew ? "premises.editor.publish" : "common.save")}
			busy={form.pending}
			onPress={save}
		/>
	);
	if (!isNew)
		return (
			<>
				{!steps.isLast && <Button kind="quiet" label={t("common.next")} onPress={next} />}
				{saveButton}
			</>
		);
	return (
		<>
			{steps.current > 0 && (
				<Button
					kind="quiet"
					label={t("common.previous")}
					onPress={() => steps.goTo(steps.current - 1)}
				/>
			)}
			{steps.isLast ? saveButton : <Button grow label={t("common.next")} onPress={next} />}
		</>
	);
}

function Editor({ listing, title }) {
	const { t } = useTranslation();
	const editor = useListingEditor(listing);
	const { form, steps, draft, discardDraft } = editor;
	const { errors } = useFormState({ control: form.control });
	const Step = STEP_VIEWS[LISTING_STEPS[steps.current].name];
	return (
		<Screen
			scroll
			scrollKey={steps.current}
			title={title}
			top={
				<Stepper
					labels={LISTING_STEPS.map(({ name }) => t(`premises.editor.step.${name}`))}
					current={steps.current}
					faulty={steps.stepsHolding(Object.keys(errors))}
					onChange={steps.goTo}
				/>
			}
			footer={<Footer editor={editor} isNew={!listing} />}
		>
			{draft && steps.current === 0 && <DraftBanner draft={draft} onDiscard={discardDraft} />}
			<Step form={form} />
		</Screen>
	);
}

export default function ListingEditor({ route }) {
	const { t } = useTranslation();
	const id = route.params?.id;
	const query = useListing(id);
	if (!id) return <Editor title={t("premises.add")} />;
	const title = t("premises.editor.edit");
	return (
		<QueryScreen query={query} title={title}>
			{(listing) => <Editor listing={listing} title={title} />}
		</QueryScreen>
	);
}
