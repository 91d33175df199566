import { GOING_RATE_NEEDS, wageStanding } from "@local-part-time-job/domain";
import { useGoingRate } from "../../hooks/hiring/useHiring";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatWon } from "../../utils/text/format";
import { QueryView, WiderRadiusButton } from "../shared";
import { Icon, LabelledValue, Panel, Stack, Text, View } from "../ui";

/**
 * Draws the middle half of nearby wages as a band, marks the median, and points to `wage` if given.
 */
function WageScale({ rate: { p25, median, p75 }, wage }) {
	const styles = useStyles();
	const [least, most] = [Math.min(p25, wage ?? p25), Math.max(p75, wage ?? p75)];
	const margin = (most - least) / 5 || 1;
	const percent = (amount) => ((amount - least + margin) / (most - least + 2 * margin)) * 100;
	const at = (amount) => ({ left: `${percent(amount)}%` });
	return (
		<View aria-hidden style={styles.scale}>
			{wage ? (
				<View style={[styles.pointer, at(wage)]}>
					<Icon name="caret-down" size="lg" tone="accent" />
				</View>
			) : null}
			<View style={styles.track}>
				<View style={[styles.band, at(p25), { width: `${percent(p75) - percent(p25)}%` }]} />
				<View style={[styles.median, at(median)]} />
			</View>
		</View>
	);
}

export default function GoingRatePanel({ shop, plan, radiusKm, onWiden }) {
	const { t } = useTranslation();
	const query = useGoingRate(shop, plan.category, radiusKm);

	const tooFew = ({ count: found }) => (
		<>
			<Text tone="secondary">
				{t("hiring.rate.tooFew", { found, km: radiusKm, ...GOING_RATE_NEEDS })}
			</Text>
			<WiderRadiusButton radiusKm={radiusKm} onChange={onWiden} />
		</>
	);
	const quartiles = (rate) => (
		<>
			<Text variant="heading">
				{plan.hourlyWage
					? t(`hiring.rate.standing.${wageStanding(plan.hourlyWage, rate)}`, {
							wage: formatWon(plan.hourlyWage),
						})
					: t("hiring.rate.noWage")}
			</Text>
			<WageScale rate={rate} wage={plan.hourlyWage} />
			<Stack gap="xs">
				{["p25", "median", "p75"].map((name) => (
					<LabelledValue
						key={name}
						label={t(`hiring.rate.${name}`)}
						value={formatWon(rate[name])}
						strong={name === "median"}
					/>
				))}
			</Stack>
			<Text variant="caption" tone="muted">
				{t("hiring.rate.basis", { found: rate.count, km: radiusKm })}
			</Text>
		</>
	);

	return (
		<Panel title={t("hiring.rate.title")} icon="stats-chart">
			<QueryView query={query}>
				{(rate) => (rate.median === null ? tooFew(rate) : quartiles(rate))}
			</QueryView>
		</Panel>
	);
}

const useStyles = makeStyles(({ colors, hues, icon, radius, size, space }) => ({
	scale: { paddingTop: icon.lg },
	pointer: { position: "absolute", top: 0, marginLeft: -icon.lg / 2 },
	track: { height: space.lg, borderRadius: radius.full, backgroundColor: colors.border },
	band: {
		position: "absolute",
		top: 0,
		bottom: 0,
		borderRadius: radius.sm,
		backgroundColor: hues.sky.rim,
	},
	median: {
		position: "absolute",
		top: 0,
		bottom: 0,
		width: size.strip,
		marginLeft: -size.strip / 2,
		backgroundColor: hues.sky.solid,
	},
}));
