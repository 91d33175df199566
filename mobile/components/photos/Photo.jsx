import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { photoSource } from "../../services/photoService";
import { makeStyles } from "../../src/styles/theming";
import { Icon, View } from "../ui";

/**
 * Shows a photo in a box whose size comes from `style`. `icon` is shown until the photo loads, or
 * if there is none. With `isSecret` the photo is not cached on the device.
 */
export default function Photo({
	url,
	label = "",
	icon = "image-outline",
	fit = "cover",
	isSecret,
	style,
}) {
	const styles = useStyles();
	const source = useMemo(() => url && photoSource(url), [url]);
	return (
		<View style={[styles.box, style]}>
			<Icon name={icon} size="xl" tone="muted" />
			{source ? (
				<Image
					testID="photo"
					source={source}
					alt={label}
					accessibilityLabel={label}
					recyclingKey={url}
					contentFit={fit}
					cachePolicy={isSecret ? "none" : "disk"}
					style={StyleSheet.absoluteFill}
				/>
			) : null}
		</View>
	);
}

const useStyles = makeStyles(({ colors }) => ({
	box: {
		overflow: "hidden",
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.raised,
	},
}));
