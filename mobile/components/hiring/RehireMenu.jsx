import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSavedMark } from "../../hooks/hiring/useCandidates";
import { useTranslation } from "../../src/locales/useTranslation";
import { Dialog, Row, SharedWindow } from "../ui";
import NoteDialog from "./NoteDialog";

function ForgetRow({ seekerId, onDone }) {
	const { t } = useTranslation();
	const { isSaved, toggle } = useSavedMark(seekerId);
	return (
		<Row
			icon="bookmark-outline"
			label={t("hiring.candidates.forget")}
			disabled={!isSaved || toggle.pending}
			onPress={() => toggle.run().then(onDone)}
		/>
	);
}

/** Holds the less usual actions for a past hire or a saved candidate. */
export default function RehireMenu({ candidate, onClose }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [isNoting, setNoting] = useState(false);
	function postAgain() {
		onClose();
		navigation.navigate("PostEditor", { from: candidate.postId });
	}
	return (
		<SharedWindow>
			{isNoting ? (
				<NoteDialog candidate={candidate} onClose={onClose} />
			) : (
				<Dialog sheet title={candidate.displayName} onClose={onClose}>
					<Row
						icon="create-outline"
						label={t("hiring.candidates.note")}
						hint={t("hiring.candidates.noteHint")}
						onPress={() => setNoting(true)}
					/>
					{candidate.postId && (
						<Row
							icon="copy-outline"
							label={t("hiring.candidates.postAgain")}
							hint={candidate.postTitle}
							onPress={postAgain}
						/>
					)}
					{!candidate.hiredAt && <ForgetRow seekerId={candidate.seekerId} onDone={onClose} />}
				</Dialog>
			)}
		</SharedWindow>
	);
}
