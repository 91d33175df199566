import { isSumPartial } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useOrigin } from "../../hooks/map/useOrigin";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatListingDistance, formatMoney, listingFacts } from "../../utils/text/listingText";
import { Columns, Stack, TableRow, Tappable, Text } from "../ui";
import ListingPhoto from "./ListingPhoto";

/** On these lines of the table, the listing with the lowest value is marked. */
const COSTS = ["cashOnDayOne", "monthlyFixedCost", "rentPerPyeong", "paybackMonths"];
const FACTS = [
	"dealType",
	"deposit",
	"keyMoney",
	"monthlyRent",
	"maintenanceFee",
	"monthlySales",
	"monthlyProfit",
	"areaM2",
	"floor",
	"trade",
	"seats",
	"fittings",
	"leaseEndsOn",
	"landlordConsent",
	"moveInOn",
	"status",
];

function Line({ label, values, lowestAt }) {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<TableRow label={label}>
			<Columns>
				{values.map((value, index) => (
					<Stack key={index} gap="xxs">
						<Text
							variant="caption"
							hue={index === lowestAt ? "green" : undefined}
							style={styles.value}
						>
							{value ?? t("listings.unknown")}
						</Text>
						{index === lowestAt && (
							<Text variant="tiny" hue="green">
								{t("listings.compare.lowest")}
							</Text>
						)}
					</Stack>
				))}
			</Columns>
		</TableRow>
	);
}

/**
 * Returns the index of the lowest of several facts. It returns nothing if there is a tie, or if the
 * lowest is only a partial sum.
 */
function indexOfLowest(facts) {
	const stated = facts.filter(Boolean);
	const lowest = stated.filter(({ raw }) => stated.every((other) => raw <= other.raw));
	return stated.length > 1 && lowest.length === 1 && !lowest[0].isPartial
		? facts.indexOf(lowest[0])
		: undefined;
}

function FactLine({ name, listings }) {
	const { t } = useTranslation();
	const facts = listings.map((listing) => {
		const [fact] = listingFacts(listing, [name]);
		if (!fact || !isSumPartial(listing, name)) return fact;
		return {
			...fact,
			isPartial: true,
			value: t("listings.compare.atLeast", { value: fact.value }),
		};
	});
	if (!facts.some(Boolean)) return null;
	return (
		<Line
			label={facts.find(Boolean).label}
			values={facts.map((fact) => fact?.value)}
			lowestAt={COSTS.includes(name) ? indexOfLowest(facts) : undefined}
		/>
	);
}

/** The columns' titles, which stay in sight while the table scrolls. */
export function CompareHeads({ listings }) {
	useTranslation();
	const navigation = useNavigation();
	return (
		<Columns>
			{listings.map(({ id, title, price }) => (
				<Tappable key={id} onPress={() => navigation.navigate("ListingDetail", { id })}>
					<Text variant="label" tone="accent">
						{formatMoney(price)}
					</Text>
					<Text variant="caption" numberOfLines={2}>
						{title}
					</Text>
				</Tappable>
			))}
		</Columns>
	);
}

export function CompareLines({ listings }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { point } = useOrigin();
	const linesOf = (names) =>
		names.map((name) => <FactLine key={name} name={name} listings={listings} />);
	return (
		<Stack gap="sm">
			<Columns>
				{listings.map((listing) => (
					<ListingPhoto key={listing.id} listing={listing} style={styles.photo} />
				))}
			</Columns>
			{linesOf(COSTS)}
			{point && (
				<Line
					label={t("listings.compare.distance")}
					values={listings.map((listing) => formatListingDistance(listing, point))}
				/>
			)}
			{linesOf(FACTS)}
			<Text variant="caption" tone="muted">
				{t("listings.detail.ownFigures")}
			</Text>
		</Stack>
	);
}

const useStyles = makeStyles(({ radius, size, type }) => ({
	photo: { height: size.emblem, borderRadius: radius.lg },
	value: { fontWeight: type.heading.fontWeight },
}));
