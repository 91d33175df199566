import { usePostEditor } from "../../../hooks/publishing/usePostEditor";
import { usePostStart } from "../../../hooks/publishing/usePostStart";
import { useTranslation } from "../../../src/locales/useTranslation";
import { FormScreen } from "../../form";
import EditorFooter from "../../publishing/editor/EditorFooter";
import { stepsFrom } from "../../publishing/editor/steps";
import NoShop from "../../shops/NoShop";
import PostMenu from "../../publishing/PostMenu";
import { QueryScreen } from "../../shared";
import { Screen, Stepper } from "../../ui";

function PostForm({ title, start }) {
	const { t } = useTranslation();
	const steps = stepsFrom(start.step);
	const editor = usePostEditor(start, steps);
	const { form, place, post } = editor;
	const { name: step, Body } = steps[place.current];

	return (
		<FormScreen
			form={form}
			title={title}
			actions={post && <PostMenu post={post} onDeleted={form.release} />}
			top={
				<Stepper
					labels={steps.map(({ name }) => t(`publishing.steps.${name}`))}
					current={place.current}
					faulty={editor.faultySteps}
					onChange={place.goTo}
				/>
			}
			scrollKey={step}
			footer={<EditorFooter editor={editor} step={step} />}
		>
			<Body editor={editor} />
		</FormScreen>
	);
}

export default function PostEditor({ route: { params = {} } }) {
	const { t } = useTranslation();
	const query = usePostStart(params);
	const title = params.id ? t("publishing.editor.edit") : t("publishing.new");
	return (
		<QueryScreen query={query} title={title}>
			{(start) =>
				start.shops.length > 0 ? (
					<PostForm title={title} start={start} />
				) : (
					<Screen scroll title={title}>
						<NoShop />
					</Screen>
				)
			}
		</QueryScreen>
	);
}
