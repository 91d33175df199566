import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFresh } from "../../../hooks/useFresh";
import { LISTING_STEPS, useListingEditor } from "../../../hooks/useListingEditor";
import { useListing } from "../../../hooks/useListings";
import { StepsFooter } from "../../form";
import DraftBanner from "../../premises/editor/DraftBanner";
import MoneyStep from "../../premises/editor/MoneyStep";
import PlaceStep from "../../premises/editor/PlaceStep";
import SpaceStep from "../../premises/editor/SpaceStep";
import StoryStep from "../../premises/editor/StoryStep";
import { QueryScreen } from "../../shared";
import { Screen, Stepper } from "../../ui";

const STEP_VIEWS = { place: PlaceStep, money: MoneyStep, space: SpaceStep, story: StoryStep };

function Editor({ listing, title }) {
	const { t } = useTranslation();
	const { form, steps, draft, discardDraft, save } = useListingEditor(listing);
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
			footer={
				<StepsFooter
					form={form}
					steps={steps}
					isNew={!listing}
					saveLabel={listing ? undefined : t("premises.editor.publish")}
					onSave={save}
				/>
			}
		>
			{draft && steps.current === 0 && <DraftBanner draft={draft} onDiscard={discardDraft} />}
			<Step form={form} />
		</Screen>
	);
}

export default function ListingEditor({ route }) {
	const { t } = useTranslation();
	const id = route.params?.id;
	const query = useFresh(useListing(id));
	if (!id) return <Editor title={t("premises.add")} />;
	const title = t("premises.editor.edit");
	return (
		<QueryScreen query={query} title={title}>
			{(listing) => <Editor listing={listing} title={title} />}
		</QueryScreen>
	);
}
