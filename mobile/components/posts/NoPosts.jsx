import { RADII_KM } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { usePostCounts } from "../../hooks/posts/useNearbyPosts";
import { useTranslation } from "../../src/locales/useTranslation";
import { clearPostFilters, countPostFilters } from "../../src/stores/usePostFilterStore";
import { useIsGuest } from "../../src/stores/useSessionStore";
import { widerRadius } from "../../utils/text/options";
import { Button, EmptyState, Stack } from "../ui";
import AlertButton from "./AlertButton";
import WidenRadius from "./WidenRadius";

const WIDEST_KM = RADII_KM.at(-1);

/**
 * Picks the radius to suggest. That is the next one, unless only the widest holds any posts.
 * `helps` is false once it is known that no radius holds any.
 */
function useWidening(filters) {
	const next = widerRadius(filters.radiusKm);
	const inNext = usePostCounts({ ...filters, radiusKm: next ?? WIDEST_KM }).data?.total;
	const inWidest = usePostCounts({ ...filters, radiusKm: WIDEST_KM }).data?.total;
	return {
		km: next && (inNext === 0 && inWidest > 0 ? WIDEST_KM : next),
		helps: Boolean(next) && inWidest !== 0,
	};
}

/** The main button is the one that is likeliest to find some posts. */
function WaysToMore({ filters, offersAlert }) {
	const { t } = useTranslation();
	const { km, helps } = useWidening(filters);
	const isFiltered = countPostFilters(filters) > 0;
	return (
		<>
			{km && <WidenRadius filters={filters} km={km} kind={helps ? "primary" : "quiet"} />}
			{isFiltered && (
				<Button
					kind={helps ? "quiet" : "primary"}
					label={t("posts.empty.clear")}
					onPress={clearPostFilters}
				/>
			)}
			{offersAlert && (
				<AlertButton filters={filters} kind={helps || isFiltered ? "link" : "primary"} />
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
	const offersProfile = !useIsGuest() && !filters.q;
	const isWidest = !widerRadius(filters.radiusKm);

	return (
		<EmptyState
			icon="search-outline"
			title={t(titleOf(filters), { km: filters.radiusKm, q: filters.q })}
			hint={isWidest && offersProfile ? t("posts.empty.profileHint") : undefined}
		>
			<Stack gap="sm">
				<WaysToMore offersAlert filters={filters} />
				{offersProfile && (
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
