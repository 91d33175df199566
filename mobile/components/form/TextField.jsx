import { textLength } from "@local-part-time-job/domain";
import { useController } from "react-hook-form";
import { useTheme } from "../../src/styles/theming";
import { Input, Text } from "../ui";
import FieldFrame from "./FieldFrame";

/**
 * A field for text or a number. The value is kept as typed, and the form's schema parses it. `max`
 * shows a counter and does not stop typing, because a native maxLength would break Hangul
 * composition. Other props go to the TextInput.
 */
export default function TextField({
	form,
	name,
	label,
	icon,
	optional,
	hint,
	grow,
	max,
	multiline,
	...props
}) {
	const { size } = useTheme();
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control: form.control, name });
	const text = String(value ?? "");
	const length = max && textLength(text);
	const counter = max && (
		<Text variant="tiny" tone={length > max ? "error" : "muted"}>
			{length}/{max}
		</Text>
	);

	return (
		<FieldFrame {...{ label, icon, optional, hint, grow, counter, error }}>
			<Input
				ref={ref}
				label={label}
				value={text}
				onChangeText={onChange}
				onBlur={onBlur}
				invalid={Boolean(error)}
				multiline={multiline}
				style={multiline && { minHeight: size.textArea, textAlignVertical: "top" }}
				{...props}
			/>
		</FieldFrame>
	);
}
