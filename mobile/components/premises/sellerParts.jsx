import { isConfirmationDue } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useChangeListing } from "../../hooks/useListings";
import { deleteListing } from "../../services/premisesService";
import { dropListingDraft } from "../../src/stores/usePremisesStore";
import { Banner, Button, Fact, IconButton, Panel, Stack } from "../ui";
import EnquirerRows from "./EnquirerRows";

const INTEREST_ICONS = { views: "eye", saves: "heart", enquirers: "chatbubbles" };

export function Interest({ listing }) {
	const { t } = useTranslation();
	return (
		<Stack row wrap>
			{Object.entries(INTEREST_ICONS).map(([name, icon]) => (
				<Fact
					key={name}
					icon={icon}
				>{`${t(`premises.seller.${name}`)} ${listing.interest[name]}`}</Fact>
			))}
		</Stack>
	);
}

export function ConfirmPrompt({ listing }) {
	const { t } = useTranslation();
	const [now] = useState(Date.now);
	const change = useChangeListing(listing.id);
	if (!isConfirmationDue(listing, now)) return null;
	return (
		<Banner icon="alarm" message={t("premises.seller.confirmDue")}>
			<Button
				kind="link"
				label={t("premises.seller.confirm")}
				busy={change.pending}
				onPress={() => change.run({})}
			/>
		</Banner>
	);
}

export function SellerPanel({ listing }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Panel icon="key" title={t("premises.mine")}>
			<ConfirmPrompt listing={listing} />
			<Interest listing={listing} />
			<EnquirerRows
				id={listing.id}
				rowFor={({ id, displayName }) => ({
					label: displayName,
					hint:
						id === listing.reservedThreadId &&
						t("premises.seller.reservedFor", { name: displayName }),
					onPress: () => navigation.navigate("ChatRoom", { id }, { pop: true }),
				})}
			/>
		</Panel>
	);
}

export function SellerActions({ id }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const remove = useAction(() => deleteListing(id), {
		ask: {
			title: t("premises.seller.deleteTitle"),
			message: t("premises.seller.deleteMessage"),
			confirmLabel: t("common.delete"),
			destructive: true,
		},
		onDone() {
			dropListingDraft(id);
			navigation.goBack();
		},
	});
	return (
		<>
			<IconButton
				icon="create-outline"
				label={t("common.edit")}
				onPress={() => navigation.navigate("ListingEditor", { id })}
			/>
			<IconButton icon="trash-outline" label={t("common.delete")} onPress={remove.run} />
		</>
	);
}
