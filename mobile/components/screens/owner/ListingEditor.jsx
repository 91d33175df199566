import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LISTING_STEPS, useListingEditor } from "../../../hooks/useListingEditor";
import { useListing } from "../../../hooks/useListings";
import { PlaceStep, MoneyStep, SpaceStep, StoryStep } from "../../premises/editorSteps";
import { QueryScreen } from "../../shared";
import { Banner, Button, Screen, Stepper } from "../../ui";

const STEP_VIEWS = { place: PlaceStep, money: MoneyStep, space: SpaceStep, story: StoryStep };

function Editor({ listing, title }) {
	const { t } = useTranslation();
	const { form, steps, isResumed, next, startOver } = useListingEditor(listing);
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
				<>
					{steps.current > 0 && (
						<Button
							kind="quiet"
							label={t("common.previous")}
							onPress={() => steps.goTo(steps.current - 1)}
						/>
					)}
					{steps.isLast ? (
						<Button
							grow
							label={listing ? t("common.save") : t("premises.editor.publish")}
							busy={form.pending}
							onPress={form.submit}
						/>
					) : (
						<Button grow label={t("common.next")} onPress={next} />
					)}
				</>
			}
		>
			{isResumed && steps.current === 0 && (
				<Banner hue="sky" message={t("premises.editor.resumed")}>
					<Button kind="link" label={t("premises.editor.startOver")} onPress={startOver} />
				</Banner>
			)}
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
