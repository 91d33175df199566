import { unstable_createElement as createElement } from "react-native-web";
import { useTheme } from "../../src/styles/theming";
import { useFieldBox } from "../ui";

/** Browsers use their own date or time input, because the native picker draws nothing in them. */
export default function DateTimeInput({ mode, label, value, onChange, invalid }) {
	const { dark } = useTheme();
	const field = useFieldBox();
	const browserOnly = {
		colorScheme: dark ? "dark" : "light",
		fontFamily: "System",
		borderStyle: "solid",
		boxSizing: "border-box",
		minWidth: 0,
		width: "100%",
	};
	return createElement("input", {
		type: mode,
		"aria-label": label,
		value: value ?? "",
		onChange: (event) => onChange(event.target.value),
		style: [field.box, field.text, browserOnly, invalid && field.invalid],
	});
}
