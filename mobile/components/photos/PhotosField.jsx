import { openSettings } from "expo-linking";
import { useController } from "react-hook-form";
import { ActivityIndicator, Platform } from "react-native";
import { usePhotoUploads } from "../../hooks/photos/usePhotoUploads";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { FieldFrame } from "../form";
import { Banner, Button, Icon, Stack, Tappable, Text, View } from "../ui";
import PhotoTile from "./PhotoTile";

function AddTile({ icon, label, onPress }) {
	const styles = useStyles();
	return (
		<Tappable label={label} onPress={onPress} style={[styles.tile, styles.add]}>
			<Icon name={icon} size="lg" tone="accent" />
			<Text variant="tiny" tone="accent" center>
				{label}
			</Text>
		</Tappable>
	);
}

function UploadTile({ progress }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const styles = useStyles();
	const percent = Math.round(progress * 100);
	return (
		<View
			role="progressbar"
			aria-label={t("photos.uploading")}
			aria-valuenow={percent}
			style={[styles.tile, styles.upload]}
		>
			<ActivityIndicator aria-hidden color={colors.accent} />
			<Text variant="tiny" tone="secondary">
				{percent}%
			</Text>
		</View>
	);
}

/**
 * A field for up to `max` photos. Its value is a list of URLs with the cover first, or with
 * `single` one URL or null. Each photo is uploaded as soon as it is picked, so a failed upload
 * never stops the form from saving. `onStart()` and `onUploaded(url)` are called even if the screen
 * has closed in the meantime.
 */
export default function PhotosField({
	form,
	name,
	purpose,
	max,
	single,
	hint,
	onStart,
	onUploaded,
	...frame
}) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { field, fieldState } = useController({ control: form.control, name });
	const listOf = (value) => [value ?? []].flat();
	const urls = listOf(field.value);
	const setUrls = (list) =>
		form.setValue(name, single ? (list[0] ?? null) : list, { shouldDirty: true });
	const others = (url) => urls.filter((other) => other !== url);

	const uploads = usePhotoUploads({
		purpose,
		max,
		used: urls.length,
		onStart(work) {
			form.waitFor(work);
			onStart?.();
		},
		onUploaded(url) {
			setUrls([...listOf(form.getValues(name)), url]);
			onUploaded?.(url);
		},
	});
	const counter = !single && (
		<Text variant="tiny" tone="muted">
			{urls.length}/{max}
		</Text>
	);

	return (
		<FieldFrame
			{...frame}
			hint={urls.length > 1 ? t("photos.coverHint") : hint}
			counter={counter}
			error={fieldState.error}
		>
			<Stack row wrap gap="sm" style={styles.tiles}>
				{urls.map((url, index) => (
					<PhotoTile
						key={url}
						url={url}
						number={index + 1}
						isCover={index === 0 && !single}
						onMakeCover={index > 0 ? () => setUrls([url, ...others(url)]) : undefined}
						onRemove={() => setUrls(others(url))}
					/>
				))}
				{uploads.progress.map((progress, index) => (
					<UploadTile key={index} progress={progress} />
				))}
				{uploads.canAdd && (
					<AddTile icon="images-outline" label={t("photos.add")} onPress={uploads.fromLibrary} />
				)}
				{/* A browser's file chooser offers the camera itself. */}
				{uploads.canAdd && Platform.OS !== "web" && (
					<AddTile icon="camera-outline" label={t("photos.take")} onPress={uploads.fromCamera} />
				)}
			</Stack>
			{uploads.problem && (
				<Banner icon="alert-circle" message={uploads.problem.message}>
					{uploads.problem.isDenied ? (
						<Button kind="link" label={t("photos.openSettings")} onPress={openSettings} />
					) : (
						uploads.retry && (
							<Button kind="link" label={t("common.retry")} onPress={uploads.retry} />
						)
					)}
				</Banner>
			)}
		</FieldFrame>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	tiles: { marginVertical: space.xs },
	tile: {
		width: size.thumbnail,
		height: size.thumbnail,
		alignItems: "center",
		justifyContent: "center",
		gap: space.xs,
		borderRadius: radius.lg,
	},
	add: { borderWidth: size.hairline, borderStyle: "dashed", borderColor: colors.outline },
	upload: { backgroundColor: colors.raised },
}));
