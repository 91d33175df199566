import { sumOf } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatMinutes, formatWon } from "../../utils/text/format";
import { deductionRows, payRows } from "../../utils/text/paperText";
import { HeroFigure, LabelledValue, Panel, View } from "../ui";
import Lines from "./Lines";

/**
 * Shows a payslip's net pay, and then how each part was worked out, in the style of a till receipt.
 */
export default function Receipt({ figures, household, note }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const total = (name) => ({ label: t(`papers.payslip.${name}`), value: formatWon(figures[name]) });
	const hours = {
		label: t("papers.payslip.minutes"),
		value: formatMinutes(sumOf(figures.days, "minutes")),
	};
	const tear = (
		<View style={styles.tear}>
			<View style={styles.dashes} />
		</View>
	);
	return (
		<>
			<HeroFigure
				{...total("net")}
				note={note}
				cells={[hours, total("gross"), total("deducted")]}
			/>
			<Panel title={t("papers.payslip.working")} icon="receipt">
				<Lines rows={payRows(figures)} />
				<LabelledValue {...total("gross")} />
				{tear}
				<Lines rows={deductionRows(figures, household)} />
				<LabelledValue {...total("deducted")} />
				{tear}
				<LabelledValue strong {...total("net")} />
			</Panel>
		</>
	);
}

const useStyles = makeStyles(({ colors, size }) => ({
	// iOS draws a dashed border only when all four sides have one, so this clips away all but the top.
	tear: { height: size.hairline, overflow: "hidden" },
	dashes: {
		height: size.strip,
		borderWidth: size.hairline,
		borderStyle: "dashed",
		borderColor: colors.muted,
	},
}));
