import { LICENCES, VEHICLES } from "@local-part-time-job/domain";
import { useTranslation } from "../../../src/locales/useTranslation";
import { optionsOf } from "../../../utils/text/options";
import { ChipsField, SwitchField, TextField } from "../../form";

const number = { Field: TextField, inputMode: "numeric", optional: true };
const text = (max) => ({ Field: TextField, max, optional: true });
const choice = (ids) => ({ Field: ChipsField, single: true, ids, optional: true });

const INPUTS = {
	kitchenSize: number,
	monthlyPayNote: text(100),
	eventName: text(50),
	guestCount: number,
	vehicle: choice(VEHICLES),
	vehicleProvided: { Field: SwitchField },
	licence: choice(LICENCES),
	insuranceRequired: { Field: SwitchField },
	perDeliveryFee: number,
};

/** Draws the input for a post field that only some categories have, such as a rider's vehicle. */
export default function TradeField({ form, name }) {
	const { t } = useTranslation();
	const { Field, ids, ...props } = INPUTS[name];
	return (
		<Field
			form={form}
			name={name}
			label={t(`posts.field.${name}`)}
			hint={t(`publishing.hint.${name}`)}
			{...(ids && { options: optionsOf(`trade.${name}`, ids) })}
			{...props}
		/>
	);
}
