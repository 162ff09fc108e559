import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AddSourceButton } from "~/components/add-source-button";
import { EmptyState } from "~/components/empty-state";
import { MediaGrid } from "~/components/media/media-grid";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { Screen } from "~/components/screen/screen";
import { NoResults } from "~/components/search/no-results";
import { SearchField } from "~/components/search/search-field";
import { useSearchText } from "~/components/search/use-search-text";
import { SearchIcon } from "~/primitives/custom-icons";
import { useSearchResults } from "~/queries/library";
import { useSourceSummaries } from "~/queries/sources";

export function SearchPage(): ReactNode {
	const { t } = useTranslation();
	const { openEntry } = useMediaNavigation();
	const { inputText, searchText, setInputText } = useSearchText();
	const results = useSearchResults(searchText);
	return (
		<Screen
			title={t("library.search.title")}
			isTabRoot
			backdropItem={results.rows?.[0]?.item}
			toolbar={
				<SearchField
					label={t("library.search.allSources")}
					value={inputText}
					onChangeText={setInputText}
				/>
			}
		>
			<MediaGrid
				entries={results}
				emptyState={searchText === "" ? <SearchPrompt /> : <NoResults searchText={searchText} />}
				onEntryPress={(entry) => openEntry(entry, { type: "search", searchText })}
			/>
		</Screen>
	);
}

function SearchPrompt(): ReactNode {
	const { t } = useTranslation();
	const hasNoSources = useSourceSummaries().data?.length === 0;
	const state = hasNoSources ? "noSources" : "prompt";
	return (
		<View>
			<EmptyState
				icon={SearchIcon}
				title={t(`library.search.${state}.title`)}
				message={t(`library.search.${state}.message`)}
			>
				{hasNoSources && <AddSourceButton />}
			</EmptyState>
		</View>
	);
}
