import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { canReopen, useClosePost, useDeletePost, useReopenPost } from "../../hooks/posts/usePosts";
import { useTranslation } from "../../src/locales/useTranslation";
import { Dialog, IconButton, Row } from "../ui";

/** The menu in which an owner closes, reopens, copies or deletes a post. */
export default function PostMenu({ post, onDeleted }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [isOpen, setOpen] = useState(false);
	const hide = () => setOpen(false);
	const close = useClosePost({ onDone: hide });
	const reopen = useReopenPost({ onDone: hide });
	const remove = useDeletePost({
		onDone() {
			hide();
			onDeleted?.();
			navigation.popToTop();
		},
	});
	function repeat() {
		hide();
		navigation.push("PostEditor", { from: post.id });
	}

	return (
		<>
			<IconButton
				icon="ellipsis-horizontal"
				label={t("publishing.manage")}
				onPress={() => setOpen(true)}
			/>
			{isOpen && (
				<Dialog sheet title={t("publishing.manage")} onClose={hide}>
					{post.status === "open" && (
						<Row
							icon="lock-closed-outline"
							label={t("publishing.close.action")}
							onPress={() => close.run(post.id)}
						/>
					)}
					{canReopen(post) && (
						<Row
							icon="lock-open-outline"
							label={t("publishing.reopen.action")}
							onPress={() => reopen.run(post)}
						/>
					)}
					<Row
						icon="copy-outline"
						label={t("publishing.copy")}
						hint={t("publishing.copyHint")}
						onPress={repeat}
					/>
					<Row
						icon="trash-outline"
						tone="error"
						label={t("publishing.delete.action")}
						onPress={() => remove.run(post.id)}
					/>
				</Dialog>
			)}
		</>
	);
}
