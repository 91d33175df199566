import logo from "@iconify-icons/logos/mapbox";
import { Image } from "react-native";
import { mapboxToken } from "../../src/config/keys";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { tilesIn } from "../../utils/geometry/mercator";
import { Text, View } from "../ui";
import { mapboxStyle } from "./mapboxStyle";

const CREDITS = {
	mapbox: "https://www.mapbox.com/about/maps/",
	osm: "https://www.openstreetmap.org/copyright",
	improve: "https://apps.mapbox.com/feedback/",
};

const LOGO_URI = `data:image/svg+xml,${encodeURIComponent(
	`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${logo.width} ${logo.height}">${logo.body}</svg>`,
)}`;

/**
 * Draws Mapbox's Static Tiles. A tile that fails to load stays transparent, so the plain map shows
 * through.
 */
export default function RasterTiles({ view }) {
	const style = mapboxStyle(useTheme());
	return tilesIn(view).map(({ path, ...box }) => (
		<Image
			key={path}
			aria-hidden
			source={{
				uri: `https://api.mapbox.com/styles/v1/${style}/tiles/512/${path}@2x?access_token=${mapboxToken()}`,
			}}
			style={{ position: "absolute", pointerEvents: "none", ...box }}
		/>
	));
}

/** The logo and the attribution that Mapbox's terms require. */
export function TileCredits() {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.credits}>
			<Image aria-label="Mapbox" source={{ uri: LOGO_URI }} style={styles.logo} />
			<Text variant="tiny">
				{Object.entries(CREDITS).map(([name, href]) => (
					<Text key={name} variant="tiny" tone="secondary" href={href} hrefAttrs={NEW_TAB}>
						{` ${t(`map.credits.${name}`)} `}
					</Text>
				))}
			</Text>
		</View>
	);
}

const NEW_TAB = { target: "_blank", rel: "noopener" };

const useStyles = makeStyles(({ colors, radius, space }) => ({
	credits: {
		position: "absolute",
		right: 0,
		bottom: 0,
		maxWidth: "100%",
		alignItems: "flex-end",
		paddingHorizontal: space.sm,
		borderTopLeftRadius: radius.sm,
		backgroundColor: colors.card,
	},
	logo: {
		height: space.lg,
		aspectRatio: logo.width / logo.height,
		marginTop: space.xxs,
		tintColor: colors.text,
	},
}));
