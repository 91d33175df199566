import { unusualFigures } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { listingFacts } from "../../utils/text/listingText";
import { useSecretsIn } from "./useListingSecrets";

/**
 * Returns a function that takes the editor's parsed fields and lists the questions to `confirm`
 * before saving. They are about a figure that looks like a typing mistake, or about revealing more
 * than the seller may intend. A question's `fields` are shown if the seller says no.
 */
export function useListingQuestions(form, listing) {
	const { t } = useTranslation();
	const secrets = useSecretsIn(form, ["title", "description"]);
	return (fields) => {
		const unusual = unusualFigures(fields, listing);
		const lines = listingFacts(fields, unusual).map(({ label, value }) => `${label}: ${value}`);
		return [
			unusual.length > 0 && {
				title: t("listings.editor.unusualTitle"),
				message: [...lines, t("listings.editor.unusualMessage")].join("\n"),
				confirmLabel: t("listings.editor.isRight"),
				fields: unusual,
			},
			listing?.confidential &&
				!fields.confidential && {
					title: t("listings.editor.publicTitle"),
					message: t("listings.editor.publicMessage"),
					confirmLabel: t("listings.editor.makePublic"),
				},
			secrets && {
				title: t("listings.editor.givenAwayTitle"),
				message: t("listings.editor.givenAway", { secrets }),
				confirmLabel: t("listings.editor.anyway"),
			},
		].filter(Boolean);
	};
}
