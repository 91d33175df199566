import { useTranslation } from "../../src/locales/useTranslation";
import { Badge, Stack } from "../ui";

/** A badge for each `{ tag, count }`, after `children`. */
export default function TagBadges({ tags, children }) {
	const { t } = useTranslation();
	if (tags.length === 0 && !children) return null;
	return (
		<Stack row wrap gap="xs">
			{children}
			{tags.map(({ tag, count }) => (
				<Badge
					key={tag}
					hue="green"
					icon="thumbs-up"
					label={`${t(`reputation.tags.${tag}`)} ${count}`}
				/>
			))}
		</Stack>
	);
}
