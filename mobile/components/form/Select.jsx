import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform } from "react-native";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { Button, Dialog, Icon, useFieldBox, View } from "../ui";
import FieldButton from "./FieldButton";

/** The native pickers handle only string values reliably, so the empty string stands for null. */
const NONE = "";

/**
 * Shows the platform's picker, which is a drop-down, or on iOS a wheel in a sheet. With `optional`
 * the user may also choose nothing.
 */
export default function Select({ label, options, value, onChange, optional, invalid }) {
	const { t } = useTranslation();
	const { colors, size } = useTheme();
	const field = useFieldBox();
	const styles = useStyles();
	const [isOpen, setOpen] = useState(false);
	const chosen = options.find((option) => option.value === value);
	const blank = { value: NONE, label: t(optional ? "common.notSet" : "common.choose") };

	const picker = (props) => (
		<Picker
			testID={`${label} picker`}
			aria-label={label}
			selectedValue={String(chosen?.value ?? NONE)}
			onValueChange={(picked) =>
				onChange(options.find((option) => String(option.value) === picked)?.value ?? null)
			}
			{...props}
		>
			{(optional || !chosen ? [blank, ...options] : options).map((option) => (
				<Picker.Item key={option.value} label={option.label} value={String(option.value)} />
			))}
		</Picker>
	);

	if (Platform.OS === "web") {
		return (
			<View style={styles.withArrow}>
				{picker({ style: [field.box, field.text, styles.bare, invalid && field.invalid] })}
				<View style={styles.arrow}>
					<Icon name="chevron-down" />
				</View>
			</View>
		);
	}
	if (Platform.OS === "android") {
		return (
			<View style={[field.box, { paddingHorizontal: 0 }, invalid && field.invalid]}>
				{picker({
					prompt: label,
					// Android's Picker drops `aria-label`.
					accessibilityLabel: label,
					dropdownIconColor: colors.secondary,
					style: { color: colors.text, minHeight: size.control },
				})}
			</View>
		);
	}
	const close = () => setOpen(false);
	return (
		<>
			<FieldButton
				label={label}
				text={chosen?.label}
				icon="chevron-down"
				invalid={invalid}
				onPress={() => setOpen(true)}
			/>
			{isOpen && (
				<Dialog
					sheet
					title={label}
					onClose={close}
					footer={<Button grow label={t("common.done")} onPress={close} />}
				>
					{picker({ itemStyle: { color: colors.text } })}
				</Dialog>
			)}
		</>
	);
}

// A browser draws its own arrow right against the edge, so `bare` hides it and an icon replaces it.
const useStyles = makeStyles(({ size, space }) => ({
	withArrow: { justifyContent: "center" },
	bare: { appearance: "none", textOverflow: "ellipsis", paddingRight: size.touch },
	arrow: { position: "absolute", right: space.md, pointerEvents: "none" },
}));
