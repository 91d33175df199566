import { useBlockedUsers } from "../../../hooks/safety/useSafety";
import { useTranslation } from "../../../src/locales/useTranslation";
import BlockedUserCard from "../../safety/BlockedUserCard";
import { QueryList } from "../../shared";
import { EmptyState, Screen } from "../../ui";

const keyOf = (block) => block.userId;

export default function BlockedUsers() {
	const { t } = useTranslation();
	return (
		<Screen title={t("account.links.BlockedUsers.label")}>
			<QueryList
				query={useBlockedUsers()}
				row={BlockedUserCard}
				keyOf={keyOf}
				empty={
					<EmptyState
						icon="ban-outline"
						title={t("safety.blocked.none")}
						hint={t("safety.blocked.noneHint")}
					/>
				}
			/>
		</Screen>
	);
}
