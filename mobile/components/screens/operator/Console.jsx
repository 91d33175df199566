import { useState } from "react";
import { useConsoleList } from "../../../hooks/moderation/useConsole";
import { useTranslation } from "../../../src/locales/useTranslation";
import { optionsOf } from "../../../utils/text/options";
import CaseCard from "../../console/CaseCard";
import LogEntry from "../../console/LogEntry";
import { QueryList } from "../../shared";
import { EmptyState, Pills, Screen } from "../../ui";

const LISTS = ["open", "closed", "log"];

export default function Console() {
	const { t } = useTranslation();
	const [list, setList] = useState("open");
	const title = t("moderation.console.title");
	return (
		<Screen title={title}>
			<QueryList
				query={useConsoleList(list)}
				row={list === "log" ? LogEntry : CaseCard}
				header={
					<Pills
						label={title}
						options={optionsOf("moderation.console.list", LISTS)}
						value={list}
						onChange={setList}
					/>
				}
				empty={
					<EmptyState
						icon="shield-checkmark-outline"
						title={t("moderation.console.empty", { context: list })}
						hint={t("moderation.console.emptyHint")}
					/>
				}
			/>
		</Screen>
	);
}
