import { useTranslation } from "../../../src/locales/useTranslation";
import OperatorDetails from "../../account/OperatorDetails";
import Paragraphs from "../../account/Paragraphs";
import { Screen, Stack, Text } from "../../ui";

/** Shows the terms of service or the privacy policy, depending on the route's name. */
export default function Legal({ route }) {
	const { t } = useTranslation();
	const { title, sections } = t(`settings.${route.name.toLowerCase()}`, { returnObjects: true });
	return (
		<Screen scroll title={title}>
			{Object.values(sections).map(({ heading, text }) => (
				<Stack key={heading} gap="xs">
					<Text role="heading" variant="heading">
						{heading}
					</Text>
					<Paragraphs text={text} />
				</Stack>
			))}
			<OperatorDetails />
		</Screen>
	);
}
