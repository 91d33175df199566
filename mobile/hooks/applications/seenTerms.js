import { copyOfPost } from "@local-part-time-job/domain";
import { fetchPost } from "../../services/postService";
import { t } from "../../src/locales/i18n";
import { confirm } from "../../src/stores/useConfirmStore";
import { describeChanges } from "../../utils/text/termsText";

/** Returns the terms of a post, as the post's own screen shows them. */
export const termsOfPost = (post) => copyOfPost({ addressText: post.shop.addressText, ...post });

/** Returns the current terms of a card's post: the stored copy, with any later changes applied. */
export const latestTermsOf = ({ post, postChanges }) => ({ ...post, ...postChanges });

/**
 * Pass this as `onRefused` after `writeOnSeenTerms`. A "terms changed" refusal gets that far only
 * when the seeker has seen the changes and said no, so it needs no error toast.
 */
export const wasTurnedDown = ({ code }) => code === "terms_changed";

/**
 * Runs `write(seenTerms)`, which the server refuses if the post has changed since. The seeker is
 * then shown what changed, and the write is repeated only if they agree to it.
 */
export async function writeOnSeenTerms({ postId, seen, confirmLabel }, write) {
	try {
		return await write(copyOfPost(seen));
	} catch (error) {
		if (error.code !== "terms_changed") throw error;
		const now = termsOfPost(await fetchPost(postId));
		const title = t("people.apply.changedTitle");
		const message = describeChanges(seen, now).join("\n");
		if (!(await confirm({ title, message, confirmLabel }))) throw error;
		return writeOnSeenTerms({ postId, seen: now, confirmLabel }, write);
	}
}
