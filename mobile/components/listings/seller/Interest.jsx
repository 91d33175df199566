import { useTranslation } from "../../../src/locales/useTranslation";
import { Fact, Stack } from "../../ui";

const ICONS = { views: "eye", saves: "heart", enquirers: "chatbubbles" };

export default function Interest({ listing }) {
	const { t } = useTranslation();
	return (
		<Stack row wrap>
			{Object.entries(ICONS).map(([name, icon]) => (
				<Fact key={name} icon={icon}>
					{t(`listings.seller.${name}`, { number: listing.interest[name] })}
				</Fact>
			))}
		</Stack>
	);
}
