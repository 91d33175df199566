import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOrigin } from "../../hooks/useOrigin";
import { makeStyles } from "../../src/styles/theming";
import { formatListingDistance, formatMoney, listingFacts } from "../../utils/premisesFormat";
import { Stack, Tappable, Text } from "../ui";
import ListingPhoto from "./ListingPhoto";

/** On these lines the lowest is marked. */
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

function Columns({ listings, children: cellOf }) {
	return (
		<Stack row gap="sm" align="flex-start">
			{listings.map((listing, index) => (
				<Stack key={listing.id} grow gap="xxs">
					{cellOf(listing, index)}
				</Stack>
			))}
		</Stack>
	);
}

function Line({ label, listings, values, lowestAt }) {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<Stack gap="xxs" style={styles.line}>
			<Text variant="caption" tone="secondary">
				{label}
			</Text>
			<Columns listings={listings}>
				{(_, index) => (
					<>
						<Text
							variant="caption"
							hue={index === lowestAt ? "green" : undefined}
							style={styles.value}
						>
							{values[index] ?? t("premises.unknown")}
						</Text>
						{index === lowestAt && (
							<Text variant="tiny" hue="green">
								{t("premises.compare.lowest")}
							</Text>
						)}
					</>
				)}
			</Columns>
		</Stack>
	);
}

/** Where the one lowest of several facts stands, if there is one. */
function indexOfLowest(facts) {
	const stated = facts.filter(Boolean);
	const lowest = stated.filter(({ raw }) => stated.every((other) => raw <= other.raw));
	return stated.length > 1 && lowest.length === 1 ? facts.indexOf(lowest[0]) : undefined;
}

function FactLine({ name, listings }) {
	const facts = listings.map((listing) => listingFacts(listing, [name])[0]);
	if (!facts.some(Boolean)) return null;
	return (
		<Line
			label={facts.find(Boolean).label}
			listings={listings}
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
		<Columns listings={listings}>
			{({ id, title, price }) => (
				<Tappable onPress={() => navigation.navigate("ListingDetail", { id })}>
					<Text variant="label" tone="accent">
						{formatMoney(price)}
					</Text>
					<Text variant="caption" numberOfLines={2}>
						{title}
					</Text>
				</Tappable>
			)}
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
			<Columns listings={listings}>
				{(listing) => <ListingPhoto listing={listing} style={styles.photo} />}
			</Columns>
			{linesOf(COSTS)}
			{point && (
				<Line
					label={t("premises.compare.distance")}
					listings={listings}
					values={listings.map((listing) => formatListingDistance(listing, point))}
				/>
			)}
			{linesOf(FACTS)}
			<Text variant="caption" tone="muted" style={styles.line}>
				{t("premises.detail.ownFigures")}
			</Text>
		</Stack>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
	photo: { height: size.emblem, borderRadius: radius.lg },
	line: { paddingTop: space.sm, borderTopWidth: size.hairline, borderTopColor: colors.border },
	value: { fontWeight: type.heading.fontWeight },
}));
