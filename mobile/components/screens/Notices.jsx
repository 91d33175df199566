import { useAction } from "../../hooks/shared/useAction";
import { useNotices, useUnreadNotices } from "../../hooks/notices/useNotices";
import { markNoticesRead } from "../../services/noticeService";
import { useTranslation } from "../../src/locales/useTranslation";
import NoticeRow from "../notices/NoticeRow";
import { QueryList } from "../shared";
import { Button, EmptyState, Screen } from "../ui";

export default function Notices() {
	const { t } = useTranslation();
	const notices = useNotices();
	const { count } = useUnreadNotices();
	const readAll = useAction(() => markNoticesRead({}), { changes: ["notices"] });

	return (
		<Screen
			title={t("notices.title")}
			actions={
				count > 0 && <Button kind="link" label={t("notices.readAll")} onPress={readAll.run} />
			}
		>
			<QueryList
				query={notices}
				row={NoticeRow}
				empty={
					<EmptyState
						icon="notifications-outline"
						title={t("notices.empty.title")}
						hint={t("notices.empty.hint")}
					/>
				}
			/>
		</Screen>
	);
}
