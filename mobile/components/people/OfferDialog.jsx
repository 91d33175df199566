import { id, offerSchema } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { confirmDiscard } from "../../hooks/useLeaveGuard";
import { useMyPosts } from "../../hooks/usePosts";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { sendOffers } from "../../services/offerService";
import { showToast } from "../../src/stores/useToastStore";
import { PickerField, TextField } from "../form";
import { QueryView } from "../shared";
import { Button, Dialog, EmptyState } from "../ui";

const schema = offerSchema.pick({ message: true }).extend({ postId: id });

const titleFor = (t, seekers) =>
	seekers.length === 1
		? t("people.offer.toOne", { name: seekers[0].displayName })
		: t("people.offer.toMany", { people: seekers.length });

function OfferForm({ seekers, postId, posts, onSent, onClose }) {
	const { t } = useTranslation();
	const seekerIds = seekers.map((seeker) => seeker.seekerId);
	const form = useSchemaForm({
		schema,
		defaultValues: { postId, message: t("people.offer.defaultMessage") },
		save: (values) => sendOffers(values.postId, seekerIds, values.message),
		onDone(sent) {
			const skipped = seekers.length - sent;
			if (skipped > 0) showToast("info", t("people.offer.sentSome", { sent, skipped }));
			else showToast("success", t("people.offer.sent"));
			onSent?.();
			onClose();
		},
	});
	const { dirtyFields } = useFormState({ control: form.control });

	async function close() {
		if (!dirtyFields.message || (await confirmDiscard())) onClose();
	}

	return (
		<Dialog
			sheet
			title={titleFor(t, seekers)}
			onClose={close}
			footer={
				<Button
					grow
					icon="paper-plane"
					label={t("people.offer.send")}
					busy={form.pending}
					onPress={form.submit}
				/>
			}
		>
			{posts && (
				<PickerField
					form={form}
					name="postId"
					label={t("people.offer.post")}
					options={posts.map(({ id: value, title, shopName }) => ({
						value,
						label: `${title} · ${shopName}`,
					}))}
				/>
			)}
			<TextField
				form={form}
				name="message"
				label={t("people.offer.message")}
				hint={t("people.offer.hint")}
				max={300}
				multiline
			/>
		</Dialog>
	);
}

function OfferAnyPost({ seekers, shopId, onSent, onClose }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const query = useMyPosts({ status: "open", shopId, limit: 100 });
	const posts = query.data;
	if (posts?.length > 0)
		return <OfferForm {...{ seekers, posts, onSent, onClose }} postId={posts[0].id} />;

	function writePost() {
		onClose();
		navigation.navigate("PostEditor", shopId && { shopId });
	}
	return (
		<Dialog sheet title={titleFor(t, seekers)} onClose={onClose}>
			<QueryView query={query}>
				{() => (
					<EmptyState
						icon="megaphone-outline"
						title={t("people.offer.noPost")}
						hint={t("people.offer.noPostHint")}
					>
						<Button label={t("people.offer.writePost")} onPress={writePost} />
					</EmptyState>
				)}
			</QueryView>
		</Dialog>
	);
}

/**
 * Sends an offer to each of `seekers`, `{ seekerId, displayName }`. With no `postId` the owner
 * picks one of her open posts, or of those at `shopId`.
 */
export default function OfferDialog(props) {
	return props.postId ? <OfferForm {...props} /> : <OfferAnyPost {...props} />;
}
