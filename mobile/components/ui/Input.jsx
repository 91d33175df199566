import { TextInput } from "react-native";
import { makeStyles, useTheme } from "../../src/styles/theming";

/** The filled box that text inputs and pickers share. */
export const useFieldBox = makeStyles(({ colors, radius, size, space, type }) => ({
	box: {
		minHeight: size.control,
		paddingHorizontal: space.md,
		borderRadius: radius.lg,
		borderWidth: size.hairline,
		borderColor: colors.outline,
		backgroundColor: colors.raised,
	},
	text: { fontSize: type.input.fontSize, color: colors.text },
	invalid: { borderColor: colors.error },
}));

export default function Input({ label, invalid, style, ...props }) {
	const { colors, dark, space } = useTheme();
	const field = useFieldBox();
	return (
		<TextInput
			aria-label={label}
			placeholderTextColor={colors.muted}
			keyboardAppearance={dark ? "dark" : "light"}
			style={[
				field.box,
				field.text,
				{ paddingVertical: props.multiline ? space.md : space.sm },
				invalid && field.invalid,
				style,
			]}
			{...props}
		/>
	);
}
