import { useTranslation } from "react-i18next";
import OperatorDetails from "../../account/OperatorDetails";
import { Screen, Stack, Text } from "../../ui";

/** The terms or the privacy policy, whichever the route is named for. */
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
					<Text tone="secondary">{text}</Text>
				</Stack>
			))}
			<OperatorDetails />
		</Screen>
	);
}
