import { MAX_RESUMES } from "@local-part-time-job/domain";
import { useResumes } from "../../../hooks/talent/useResumes";
import { useTranslation } from "../../../src/locales/useTranslation";
import ResumeCard from "../../resumes/ResumeCard";
import { QueryList } from "../../shared";
import { Banner, Button, EmptyState, Screen } from "../../ui";

export default function Resumes({ navigation }) {
	const { t } = useTranslation();
	const resumes = useResumes();
	const held = resumes.data?.length ?? 0;
	const isFull = held >= MAX_RESUMES;
	const create = () => navigation.navigate("ResumeEditor");
	const empty = (
		<EmptyState
			icon="document-text-outline"
			title={t("people.resumes.empty")}
			hint={t("people.resumes.emptyHint")}
		>
			<Button label={t("people.resumes.create")} onPress={create} />
		</EmptyState>
	);
	const footer = held > 0 && !isFull && (
		<Button grow icon="add" label={t("people.resumes.new")} onPress={create} />
	);
	return (
		<Screen title={t("people.resumes.title")} footer={footer}>
			<QueryList
				query={resumes}
				row={ResumeCard}
				header={isFull && <Banner message={t("people.resumes.full", { most: MAX_RESUMES })} />}
				empty={empty}
			/>
		</Screen>
	);
}
