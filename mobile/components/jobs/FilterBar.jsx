import { useState } from "react";
import { useTranslation } from "react-i18next";
import { countJobFilters, setJobFilters } from "../../src/stores/useJobFilterStore";
import { periodOptions } from "../../utils/options";
import { OriginBar } from "../map";
import { Chip, IconButton, Pills, Stack } from "../ui";
import FilterSheet from "./FilterSheet";

/** What stays above Home's list and map: from where, how far, for how long, and the other filters. */
export default function FilterBar({ filters }) {
	const { t } = useTranslation();
	const [isOpen, setOpen] = useState(false);
	const open = () => setOpen(true);
	const radius = t("common.km", { km: filters.radiusKm });

	return (
		<Stack gap="xxs">
			<OriginBar
				end={
					<Chip
						role="button"
						label={radius}
						name={`${t("common.radius")} ${radius}`}
						endIcon="chevron-down"
						onPress={open}
					/>
				}
			/>
			<Stack row gap="xs">
				<Stack grow>
					<Pills
						label={t("jobs.field.period")}
						options={[{ value: null, label: t("common.all") }, ...periodOptions()]}
						value={filters.period}
						onChange={(period) => setJobFilters({ period })}
					/>
				</Stack>
				<IconButton
					filled
					icon="options-outline"
					label={t("jobs.filter.title")}
					count={countJobFilters({ ...filters, period: null })}
					onPress={open}
				/>
			</Stack>
			{isOpen && <FilterSheet filters={filters} onClose={() => setOpen(false)} />}
		</Stack>
	);
}
