import { useMemo, useState } from "react";
import { usePastHires, useSavedCandidates } from "../../../hooks/hiring/useCandidates";
import { useTranslation } from "../../../src/locales/useTranslation";
import { optionsOf } from "../../../utils/text/options";
import { toggled } from "../../../utils/toggled";
import RehireCard from "../../hiring/RehireCard";
import RehireMenu from "../../hiring/RehireMenu";
import OfferDialog from "../../people/OfferDialog";
import { QueryList } from "../../shared";
import { Button, EmptyState, Pills, Screen, Text } from "../../ui";

const seekerIdOf = (item) => item.seekerId;

/**
 * Returns the current rows of the people whom the owner has ticked. Anyone who has since left both
 * lists, or can no longer be sent an offer, is dropped.
 */
function stillListed(pickedIds, lists) {
	const rows = Object.values(lists).flatMap(({ data = [] }) => data);
	return pickedIds
		.map((id) => Object.assign({}, ...rows.filter((row) => row.seekerId === id)))
		.filter((seeker) => seeker.seekerId && seeker.canBeOffered !== false);
}

export default function HireAgain({ navigation, route }) {
	const { t } = useTranslation();
	const lists = { hired: usePastHires(), saved: useSavedCandidates() };
	const [list, showList] = useState("hired");
	const [picked, setPicked] = useState([]);
	const [opened, open] = useState(null);
	const [isOffering, setOffering] = useState(false);
	const seekers = stillListed(picked, lists);
	const hint = lists[list].data?.length > 0 && (
		<Text variant="caption" tone="secondary">
			{t("hiring.candidates.pick")}
		</Text>
	);
	const rowProps = useMemo(
		() => ({
			picked,
			onPick: (item) => setPicked(toggled(picked, item.seekerId)),
			onMore: open,
		}),
		[picked, setPicked, open],
	);

	return (
		<Screen
			title={t("hiring.tools.HireAgain")}
			top={
				<Pills
					label={t("hiring.tools.HireAgain")}
					options={optionsOf("hiring.candidates.list", Object.keys(lists))}
					value={list}
					onChange={showList}
				/>
			}
			footer={
				seekers.length > 0 && (
					<Button
						grow
						icon="paper-plane"
						label={t("hiring.candidates.offer", { people: seekers.length })}
						onPress={() => setOffering(true)}
					/>
				)
			}
		>
			<QueryList
				query={lists[list]}
				row={RehireCard}
				rowProps={rowProps}
				keyOf={seekerIdOf}
				header={hint}
				empty={
					<EmptyState
						icon="people-outline"
						title={t(`hiring.candidates.empty.${list}`)}
						hint={t("hiring.candidates.emptyHint")}
					>
						<Button
							kind="quiet"
							label={t("hiring.candidates.search")}
							onPress={() => navigation.navigate("Tabs", { screen: "Talent" }, { pop: true })}
						/>
					</EmptyState>
				}
			/>
			{opened && <RehireMenu candidate={opened} onClose={() => open(null)} />}
			{isOffering && seekers.length > 0 && (
				<OfferDialog
					seekers={seekers}
					shopId={route.params?.shopId}
					onSent={() => setPicked([])}
					onClose={() => setOffering(false)}
				/>
			)}
		</Screen>
	);
}
