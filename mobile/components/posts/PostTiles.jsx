import { useTranslation } from "react-i18next";
import { usePostSummary } from "../../hooks/usePosts";
import { Stack, StatTile } from "../ui";

const TILES = [
	{ name: "openCount", icon: "megaphone", hue: "sky" },
	{ name: "newApplicantCount", icon: "mail-unread", hue: "amber" },
	{ name: "hireCount", icon: "checkmark-circle", hue: "green" },
];

export default function PostTiles() {
	const { t } = useTranslation();
	const summary = usePostSummary().data;
	return (
		<Stack row gap="sm">
			{TILES.map(({ name, ...look }) => (
				<StatTile
					key={name}
					{...look}
					label={t(`posts.tiles.${name}`)}
					value={summary?.[name] ?? "–"}
				/>
			))}
		</Stack>
	);
}
