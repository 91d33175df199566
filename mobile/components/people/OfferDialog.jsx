import { id, offerSchema } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useAlreadyOffered } from "../../hooks/applications/useOffers";
import { useMyPosts } from "../../hooks/posts/usePosts";
import { useSchemaForm } from "../../hooks/shared/useSchemaForm";
import { sendOffers } from "../../services/offerService";
import { useTranslation } from "../../src/locales/useTranslation";
import { showToast } from "../../src/stores/useToastStore";
import { formatHours } from "../../utils/text/format";
import { formatWage, formatWorkDates } from "../../utils/text/postText";
import { FormDialog, PickerField, TextField } from "../form";
import { QueryView } from "../shared";
import { Banner, Button, Dialog, EmptyState, Fact, SharedWindow } from "../ui";

const schema = offerSchema.pick({ message: true }).extend({ postId: id });

const titleFor = (t, seekers) =>
	seekers.length === 1
		? t("people.offer.toOne", { name: seekers[0].displayName })
		: t("people.offer.toMany", { people: seekers.length });

const namesOf = (seekers) => seekers.map((seeker) => seeker.displayName).join(", ");

/**
 * A post suits a seeker if it is in one of the seeker's categories, or if it has the same title as
 * the post on which the seeker was hired before.
 */
const suits = (post, { categories, postTitle }) =>
	Boolean(categories?.includes(post.category)) || postTitle === post.title;

/**
 * Returns the id of the first post that suits all the seekers, or null if the owner must choose.
 */
const likeliestOf = (posts, seekers) =>
	posts.find((post) => seekers.every((seeker) => suits(post, seeker)))?.id ?? null;

/**
 * Lets the owner choose which post to offer. Until the owner picks one, it suggests a post that
 * suits the seekers and has not already been offered to all of them.
 */
function PostChoice({ form, seekers, posts, isSpent, chosenId }) {
	const { t } = useTranslation();
	const chosen = posts.find((post) => post.id === chosenId);
	const { setValue } = form;
	const hasPicked = useRef(false);
	const isOneShop = posts.every(({ shopId }) => shopId === posts[0].shopId);
	const unspent = posts.filter((post) => !isSpent(post.id));
	const suggestedId = likeliestOf(unspent, seekers);
	useEffect(() => {
		if (suggestedId && !hasPicked.current) setValue("postId", suggestedId);
	}, [setValue, suggestedId]);

	const options = posts.map((post) => {
		const value = post.id;
		const name = [post.title, formatWorkDates(post), formatHours(post), !isOneShop && post.shopName]
			.filter(Boolean)
			.join(" · ");
		return { value, label: isSpent(value) ? t("people.offer.spentPost", { name }) : name };
	});
	return (
		<PickerField
			form={form}
			name="postId"
			label={t("people.offer.post")}
			hint={
				chosen && [formatWorkDates(chosen), formatHours(chosen), formatWage(chosen)].join(" · ")
			}
			options={options}
			onPick={() => (hasPicked.current = true)}
		/>
	);
}

function OfferForm({ seekers, postId, posts, onSent, onClose }) {
	const { t } = useTranslation();
	const seekerIds = seekers.map((seeker) => seeker.seekerId);
	const form = useSchemaForm({
		schema,
		defaultValues: { postId, message: t("people.offer.defaultMessage") },
		changes: ["offers"],
		save: (values) => sendOffers(values.postId, seekerIds, values.message),
		onDone(sent) {
			const skipped = seekers.length - sent;
			if (skipped > 0) showToast("info", t("people.offer.sentSome", { sent, skipped }));
			else showToast("success", t("people.offer.sent"));
			onSent?.();
			onClose();
		},
	});
	const chosenId = useWatch({ control: form.control, name: "postId" });
	const offeredOf = useAlreadyOffered(seekers);
	const isSpent = (someId) => offeredOf(someId).length === seekers.length;
	const offered = offeredOf(chosenId);

	return (
		<FormDialog
			form={form}
			precious="message"
			title={titleFor(t, seekers)}
			submitLabel={t("people.offer.send")}
			disabled={isSpent(chosenId)}
			onClose={onClose}
		>
			{seekers.length > 1 && <Fact icon="people">{namesOf(seekers)}</Fact>}
			{posts && <PostChoice {...{ form, seekers, posts, isSpent, chosenId }} />}
			{offered.length > 0 && (
				<Banner
					message={t(`people.offer.already.${isSpent(chosenId) ? "all" : "some"}`, {
						names: namesOf(offered),
					})}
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
		</FormDialog>
	);
}

function OfferAnyPost({ seekers, shopId, onSent, onClose }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const query = useMyPosts({ status: "open", shopId, limit: 100 });
	const posts = query.data;
	if (posts?.length > 0) {
		const postId = likeliestOf(posts, seekers);
		return <OfferForm {...{ seekers, postId, posts, onSent, onClose }} />;
	}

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
 * Sends an offer to each of `seekers`, which are `{ seekerId, displayName }`. Without a `postId`,
 * the owner picks one of their open posts, limited to the shop `shopId` if that is given.
 */
export default function OfferDialog(props) {
	if (props.postId) return <OfferForm {...props} />;
	return (
		<SharedWindow>
			<OfferAnyPost {...props} />
		</SharedWindow>
	);
}
