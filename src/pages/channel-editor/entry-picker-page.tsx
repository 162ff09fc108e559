import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { Screen } from "~/components/screen/screen";
import { NoResults } from "~/components/search/no-results";
import { SearchField } from "~/components/search/search-field";
import { useSearchText } from "~/components/search/use-search-text";
import type { MediaKind } from "~/models/media-item";
import { Button } from "~/primitives/button";
import { VideoIcon } from "~/primitives/icons";
import { SegmentedControl } from "~/primitives/segmented-control";
import { usePickerEntries } from "~/queries/channels";
import { PickerList } from "./picker-list";

/** Single episodes are found by search. */
const BROWSABLE_KINDS = ["movie", "series", "folder", "home_video"] as const;

export function EntryPickerPage(): ReactNode {
	const { t } = useTranslation();
	const { inputText, searchText, setInputText } = useSearchText();
	const [kind, setKind] = useState<MediaKind>("movie");
	const results = usePickerEntries(searchText, kind);

	const toolbar = (
		<DetailColumn>
			<SearchField
				label={t("library.search.allSources")}
				value={inputText}
				onChangeText={setInputText}
			/>
			{searchText === "" && (
				<DetailColumn hasMargins>
					<SegmentedControl<MediaKind>
						label={t("channels.picker.filter")}
						options={BROWSABLE_KINDS.map((value) => ({
							value,
							label: t(`channels.picker.filters.${value}`),
						}))}
						value={kind}
						onChange={setKind}
					/>
				</DetailColumn>
			)}
		</DetailColumn>
	);
	const emptyKindState = (
		<EmptyState
			icon={VideoIcon}
			title={t("channels.picker.empty.title")}
			message={t("channels.picker.empty.message")}
		/>
	);
	return (
		<Screen
			title={t("channels.addTo")}
			actions={<Button size="small" label={t("common.done")} onPress={router.back} />}
			toolbar={toolbar}
		>
			<PickerList
				results={results}
				emptyState={searchText === "" ? emptyKindState : <NoResults searchText={searchText} />}
			/>
		</Screen>
	);
}
