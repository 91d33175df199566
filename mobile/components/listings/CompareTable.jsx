import { isSumPartial } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useOrigin } from "../../hooks/map/useOrigin";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatListingDistance, formatMoney, listingFacts } from "../../utils/text/listingText";
import CompareRow from "../shared/CompareRow";
import { Columns, Stack, Tappable, Text } from "../ui";
import ListingPhoto from "./ListingPhoto";

/** On these lines of the table, the listing with the lowest value is marked. */
const COSTS = ["cashOnDayOne", "monthlyFixedCost", "rentPerPyeong", "paybackMonths"];
const FACTS = [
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
];
/** These lines are shown only if the listings differ in them. */
const KINDS = ["dealType", "status"];

/** Each listing has a letter, which names it where the text is too large for columns. */
const LETTERS = ["A", "B", "C"];

function Line({ label, values, lowestAt }) {
	const { t } = useTranslation();
	return (
		<CompareRow
			label={label}
			names={LETTERS}
			cells={values.map((value) => value ?? t("listings.unknown"))}
			best={{ index: lowestAt, label: t("listings.compare.lowest") }}
		/>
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
			{listings.map(({ id, title, price }, index) => (
				<Tappable key={id} onPress={() => navigation.navigate("ListingDetail", { id })}>
					<Text variant="caption" tone="accent">
						{formatMoney(price)}
					</Text>
					<Text variant="caption" numberOfLines={2}>
						{LETTERS[index]} · {title}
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
			{linesOf(KINDS.filter((name) => listings.some((one) => one[name] !== listings[0][name])))}
			{linesOf(FACTS)}
			<Text variant="caption" tone="muted">
				{t("listings.detail.ownFigures")}
			</Text>
		</Stack>
	);
}

const useStyles = makeStyles(({ radius, size }) => ({
	photo: { height: size.emblem, borderRadius: radius.lg },
}));
