import { postFromTemplate, TEMPLATES, VENUES } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatHours } from "../../../utils/text/format";
import { categoryOptions, PERIOD_HUES } from "../../../utils/text/options";
import { formatWorkDays } from "../../../utils/text/postText";
import PeriodBadge from "../../posts/PeriodBadge";
import { Card, Chips, Fact, Stack, Text } from "../../ui";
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
							<Stack row wrap gap="sm">
								<PeriodBadge period={post.period} />
								<Fact icon="time-outline">
									{formatWorkDays(post)} {formatHours(post)}
								</Fact>
							</Stack>
						</Card>
					);
				})}
			</Stack>
		</>
	);
}
