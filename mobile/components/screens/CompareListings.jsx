import { useTranslation } from "react-i18next";
import { useListingsById } from "../../hooks/useListings";
import { makeStyles } from "../../src/styles/theming";
import { formatMoney, listingFacts } from "../../utils/premisesFormat";
import { hasData, QueryFallback } from "../shared";
import { Panel, Screen, Stack, Tappable, Text } from "../ui";

const LINES = [
	"cashOnDayOne",
	"monthlyFixedCost",
	"dealType",
	"deposit",
	"keyMoney",
	"monthlyRent",
	"areaM2",
	"rentPerPyeong",
	"floor",
	"monthlyProfit",
	"paybackMonths",
	"trade",
	"seats",
	"fittings",
	"leaseEndsOn",
	"landlordConsent",
	"status",
];

function Line({ name, listings }) {
	const facts = listings.map((listing) => listingFacts(listing, [name])[0]);
	if (!facts.some(Boolean)) return null;
	return (
		<Stack gap="xxs">
			<Text variant="caption" tone="secondary">
				{facts.find(Boolean).label}
			</Text>
			<Stack row gap="sm" align="flex-start">
				{listings.map(({ id }, index) => (
					<Text key={id} grow variant="label" tone={name === LINES[0] ? "accent" : "text"}>
						{facts[index]?.value ?? "–"}
					</Text>
				))}
			</Stack>
		</Stack>
	);
}

export default function CompareListings({ route, navigation }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const queries = useListingsById(route.params.ids.split(","));
	const listings = queries.filter(hasData).map(({ data }) => data);
	return (
		<Screen
			scroll
			title={t("premises.compare.title")}
			top={
				<Stack row gap="sm" align="flex-start" style={styles.heads}>
					{listings.map(({ id, title, price }) => (
						<Tappable
							key={id}
							label={title}
							style={styles.head}
							onPress={() => navigation.navigate("ListingDetail", { id })}
						>
							<Text variant="caption" numberOfLines={2}>
								{title}
							</Text>
							<Text variant="label" tone="accent">
								{formatMoney(price)}
							</Text>
						</Tappable>
					))}
				</Stack>
			}
		>
			{listings.length === 0 ? (
				<QueryFallback query={queries[0]} />
			) : (
				<Panel>
					{LINES.map((name) => (
						<Line key={name} name={name} listings={listings} />
					))}
				</Panel>
			)}
		</Screen>
	);
}

const useStyles = makeStyles(({ space }) => ({
	heads: { paddingHorizontal: space.lg },
	head: { flex: 1 },
}));
