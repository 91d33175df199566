import Icon from "./Icon";
import Row from "./Row";

export default function CheckRow({ value, onChange, ...props }) {
	const box = (
		<Icon
			name={value ? "checkbox" : "square-outline"}
			size="lg"
			tone={value ? "accent" : "secondary"}
		/>
	);
	return (
		<Row
			role="checkbox"
			aria-checked={Boolean(value)}
			onPress={() => onChange(!value)}
			end={box}
			{...props}
		/>
	);
}
