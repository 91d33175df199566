import { useTranslation } from "../../../src/locales/useTranslation";
import ShortFacts from "../ShortFacts";

/** Counts a listing's views, and its saves and enquirers once it has any. */
export default function Interest({ listing: { interest } }) {
	const { t } = useTranslation();
	const facts = ["views", "saves", "enquirers"]
		.filter((name) => name === "views" || interest[name] > 0)
		.map((name) => t(`listings.seller.${name}`, { number: interest[name] }));
	return <ShortFacts facts={facts} />;
}
