import { postFromTemplate, TEMPLATES, VENUES } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../../src/locales/useTranslation";
import { categoryOptions, PERIOD_HUES } from "../../../utils/text/options";
import { formatShift } from "../../../utils/text/postText";
import { Card, Chips, Stack, Text } from "../../ui";
import ShopField from "./ShopField";

export default function TemplateStep({ editor }) {
	const { t, i18n } = useTranslation();
	const [now] = useState(Date.now);
	const [chosen, choose] = useState(null);
	const category = chosen ?? VENUES[editor.shop.category].hires;

	return (
		<>
			<ShopField editor={editor} />
			<Stack gap="xs">
				<Text variant="heading">{t("publishing.templates.title")}</Text>
				<Text variant="caption" tone="secondary">
					{t("publishing.templates.hint")}
				</Text>
				<Chips
					single
					label={t("posts.field.category")}
					options={categoryOptions()}
					value={category}
					onChange={(next) => choose(next ?? category)}
				/>
			</Stack>
			<Stack>
				{TEMPLATES[category].map((template) => {
					const post = postFromTemplate(template, { language: i18n.language, now });
					return (
						<Card
							key={post.title}
							testID="template"
							hue={PERIOD_HUES[post.period]}
							onPress={() => editor.applyTemplate(category, template)}
						>
							<Text variant="heading">{post.title}</Text>
							<Text variant="caption" tone="secondary">
								{t(`trade.period.${post.period}`)} · {formatShift(post)}
							</Text>
						</Card>
					);
				})}
			</Stack>
		</>
	);
}
