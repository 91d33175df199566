import { useTranslation } from "../../src/locales/useTranslation";
import { useConfirmStore } from "../../src/stores/useConfirmStore";
import Button from "./Button";
import DialogFrame from "./DialogFrame";
import Text from "./Text";
import { useIsFrontHost } from "./useIsFrontHost";

/** Shows the question that `confirm` is asking. */
export default function ConfirmHost() {
	const { t } = useTranslation();
	const isFront = useIsFrontHost(useConfirmStore);
	const question = useConfirmStore((state) => state.question);
	if (!isFront || !question) return null;

	const {
		title,
		message,
		confirmLabel,
		cancelLabel = t("common.cancel"),
		destructive,
		answer,
	} = question;
	const footer = (
		<>
			<Button grow kind="quiet" label={cancelLabel} onPress={() => answer(false)} />
			<Button
				grow
				kind={destructive ? "danger" : "primary"}
				label={confirmLabel}
				onPress={() => answer(true)}
				testID="confirm"
			/>
		</>
	);
	return (
		<DialogFrame title={title} onClose={() => answer(false)} footer={footer}>
			{message ? <Text tone="secondary">{message}</Text> : null}
		</DialogFrame>
	);
}
