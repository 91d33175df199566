import { MAX_RESUMES, MINUTE_MS } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { termsOfPost } from "../../../hooks/applications/seenTerms";
import { useApplyForm } from "../../../hooks/applications/useApplications";
import { usePost } from "../../../hooks/posts/usePosts";
import { useClashes } from "../../../hooks/shifts/useShifts";
import { useResumes } from "../../../hooks/talent/useResumes";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatWorkDates } from "../../../utils/text/postText";
import ConsentFields from "../../applications/ConsentFields";
import SeekersOnly from "../../applications/SeekersOnly";
import { FormScreen, TextField } from "../../form";
import ChangedTerms from "../../hires/ChangedTerms";
import PostLines from "../../posts/PostLines";
import QuickResume from "../../resumes/QuickResume";
import ResumeChoices from "../../resumes/ResumeChoices";
import { QueryScreen } from "../../shared";
import ClashWarning from "../../shifts/ClashWarning";
import { Button, Fact, Panel, Text } from "../../ui";

function ApplyForm({ post, resumes, onCreateResume }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const clashes = useClashes(post);
	const latestId = resumes[0]?.id ?? null;
	const { form, seen } = useApplyForm(post, latestId, navigation.goBack);
	// A resume written from this screen is the one that the seeker means to send.
	const { setValue } = form;
	useEffect(() => setValue("resumeId", latestId), [setValue, latestId]);

	const closed =
		post.status === "open" ? null : <Button grow disabled label={t("people.closed")} />;

	return (
		<FormScreen
			form={form}
			footer={closed}
			title={t("people.apply.title")}
			submitLabel={t("people.apply.submit")}
		>
			<Panel>
				<PostLines post={post} />
				<Fact icon="calendar-outline">{formatWorkDates(post)}</Fact>
				<ChangedTerms
					title={t("people.apply.changedTitle")}
					before={seen}
					after={termsOfPost(post)}
				/>
			</Panel>
			<ClashWarning clashes={clashes} />
			{latestId ? (
				<ResumeChoices form={form} resumes={resumes} />
			) : (
				<QuickResume form={form} category={post.category} />
			)}
			{resumes.length < MAX_RESUMES && (
				<Button
					kind="link"
					icon="add"
					label={t(latestId ? "people.resumes.new" : "finding.resume.write")}
					onPress={onCreateResume}
				/>
			)}
			<ConsentFields form={form} post={post} />
			<TextField
				form={form}
				name="note"
				label={t("people.apply.note")}
				placeholder={t("people.apply.notePlaceholder")}
				optional
				multiline
				max={500}
			/>
			<Text variant="caption" tone="secondary">
				{t("people.apply.consent", { shop: post.shopName })}
			</Text>
		</FormScreen>
	);
}

export default function Apply({ navigation, route }) {
	const { t } = useTranslation();
	// The post's own screen has just fetched the post, so there is no need to fetch it again.
	const postQuery = usePost(route.params.id, { staleTime: MINUTE_MS });
	const resumesQuery = useResumes();
	const title = t("people.apply.title");
	const createResume = () =>
		navigation.navigate("ResumeEditor", { category: postQuery.data.category });

	return (
		<SeekersOnly title={title}>
			<QueryScreen query={postQuery} title={title}>
				{(post) => (
					<QueryScreen query={resumesQuery} title={title}>
						{(resumes) => <ApplyForm post={post} resumes={resumes} onCreateResume={createResume} />}
					</QueryScreen>
				)}
			</QueryScreen>
		</SeekersOnly>
	);
}
