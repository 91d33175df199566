import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { clearPostFilters, countPostFilters } from "../../src/stores/usePostFilterStore";
import { useIsGuest } from "../../src/stores/useSessionStore";
import { widerRadius } from "../../utils/text/options";
import { Button, EmptyState, Stack } from "../ui";
import AlertButton from "./AlertButton";
import WidenRadius from "./WidenRadius";

function WaysToMore({ filters }) {
	const { t } = useTranslation();
	const wider = widerRadius(filters.radiusKm);
	return (
		<>
			{wider && <WidenRadius filters={filters} km={wider} />}
			{countPostFilters(filters) > 0 && (
				<Button kind="quiet" label={t("posts.empty.clear")} onPress={clearPostFilters} />
			)}
		</>
	);
}

/** This goes beneath a map that has no pins, and offers ways to find more posts. */
export const NoPins = ({ filters }) => (
	<Stack row wrap gap="sm" justify="center">
		<WaysToMore filters={filters} />
	</Stack>
);

function titleOf(filters) {
	if (filters.q) return "finding.search.none";
	return countPostFilters(filters) > 0 ? "posts.empty.filtered" : "posts.empty.title";
}

/** Tells the seeker that Home has no posts to show, and offers each way to find more. */
export default function NoPosts({ filters }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isGuest = useIsGuest();
	const isWidest = !widerRadius(filters.radiusKm);

	return (
		<EmptyState
			icon="search-outline"
			title={t(titleOf(filters), { km: filters.radiusKm, q: filters.q })}
			hint={isWidest && !isGuest ? t("posts.empty.profileHint") : undefined}
		>
			<WaysToMore filters={filters} />
			<Stack gap="xxs">
				<AlertButton filters={filters} />
				{!isGuest && (
					<Button
						kind="link"
						label={t("posts.empty.profile")}
						onPress={() => navigation.navigate("TalentProfile")}
					/>
				)}
			</Stack>
		</EmptyState>
	);
}
