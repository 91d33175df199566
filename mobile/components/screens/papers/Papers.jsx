import { useTranslation } from "../../../src/locales/useTranslation";
import PaperList from "../../papers/PaperList";
import { Pills, Screen } from "../../ui";

const KINDS = ["payslips", "contracts"];

/**
 * Lists the contracts and payslips of one `hireId`, or all that the user has `as` an owner or a
 * worker.
 */
export default function Papers({ navigation, route }) {
	const { t } = useTranslation();
	const { hireId, as, list } = route.params ?? {};
	const kind = KINDS.includes(list) ? list : KINDS[0];
	const kinds = (
		<Pills
			label={t("papers.title")}
			options={KINDS.map((value) => ({ value, label: t(`papers.kind.${value}`) }))}
			value={kind}
			onChange={(chosen) => navigation.setParams({ list: chosen })}
		/>
	);
	return (
		<Screen title={t("papers.title")} top={kinds}>
			<PaperList key={kind} kind={kind} filter={{ hireId, as }} />
		</Screen>
	);
}
