import { usePinFix } from "../../hooks/shops/usePinFix";
import { useTranslation } from "../../src/locales/useTranslation";
import PositionProblem from "../map/PositionProblem";
import { Button } from "../ui";

/** Moves a shop's pin to the phone's position, for an owner who first placed it from elsewhere. */
export default function PinFix({ shop }) {
	const { t } = useTranslation();
	const { find, pending, problem } = usePinFix(shop);
	return (
		<>
			<Button
				kind="quiet"
				icon="locate"
				label={t("shops.pinFix.action")}
				busy={pending}
				onPress={find}
			/>
			<PositionProblem problem={problem} />
		</>
	);
}
