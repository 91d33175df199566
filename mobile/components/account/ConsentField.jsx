import { CONSENTS } from "@local-part-time-job/domain";
import { useController } from "react-hook-form";
import { FieldFrame } from "../form";
import ConsentChoices from "./ConsentChoices";

export default function ConsentField({ form }) {
	const { field, fieldState } = useController({ control: form.control, name: "consents" });
	return (
		<FieldFrame error={fieldState.error}>
			<ConsentChoices purposes={CONSENTS} value={field.value} onChange={field.onChange} />
		</FieldFrame>
	);
}
