import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionList } from "~/components/sheet/option-sheet";
import { SheetBody, SheetSection } from "~/components/sheet/sheet-body";
import { createShuffleSeed } from "~/domain/library/shuffle";
import {
	type BrowseOptions,
	SORT_DIRECTIONS,
	SORT_FIELDS,
	type SortField,
} from "~/models/browse-scope";
import { Button } from "~/primitives/button";
import { ShuffleIcon } from "~/primitives/icons";
import { SegmentedControl } from "~/primitives/segmented-control";
import { useSheet } from "~/state/sheet";

interface SortSheetProps {
	options: BrowseOptions;
	onChange(changes: Partial<BrowseOptions>): void;
}

export function SortSheet({ options: { sort, direction }, onChange }: SortSheetProps): ReactNode {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();

	function applyChanges(changes: Partial<BrowseOptions>): void {
		closeSheet();
		onChange(changes);
	}

	function selectField(field: SortField): void {
		if (field === "random") {
			applyChanges({ sort: field, shuffleSeed: createShuffleSeed() });
		} else {
			applyChanges({ sort: field, direction: field === "date_added" ? "descending" : "ascending" });
		}
	}

	return (
		<SheetBody title={t("library.sort.title")}>
			<OptionList
				title={t("library.sort.title")}
				options={SORT_FIELDS.map((value) => ({ value, label: t(`library.sort.${value}.label`) }))}
				value={sort}
				onChange={selectField}
			/>
			<SheetSection>
				{sort === "random" ? (
					<Button
						variant="tonal"
						icon={ShuffleIcon}
						label={t("library.sort.random.reshuffle")}
						onPress={() => selectField("random")}
					/>
				) : (
					<SegmentedControl
						label={t("library.sort.direction")}
						options={SORT_DIRECTIONS.map((value) => ({
							value,
							label: t(`library.sort.${sort}.${value}`),
						}))}
						value={direction}
						onChange={(value) => applyChanges({ direction: value })}
					/>
				)}
			</SheetSection>
		</SheetBody>
	);
}
