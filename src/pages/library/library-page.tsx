import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { MediaGrid } from "~/components/media/media-grid";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { Screen } from "~/components/screen/screen";
import { SearchField } from "~/components/search/search-field";
import { useSearchText } from "~/components/search/use-search-text";
import { SyncRefreshControl } from "~/components/sync-refresh-control";
import type { BrowseLocation, BrowseScope } from "~/models/browse-scope";
import { isRemoteSource } from "~/models/source";
import { useFolderPriority } from "~/queries/folders";
import { useOptionalEntry, useScopeEntries } from "~/queries/library";
import { useSource } from "~/queries/sources";
import { useBrowseOptions } from "~/state/browse-options";
import { FolderMenuButton } from "./folder-menu";
import { LibraryEmptyState } from "./library-empty-state";
import { LibraryHeaderActions } from "./library-header-actions";
import { LibraryToolbar } from "./library-toolbar";
import { SyncStatus } from "./sync-status";

export function LibraryPage({ location }: { location: BrowseLocation }): ReactNode {
	const { openEntry } = useMediaNavigation();
	const { sourceId, folderId } = location;
	const { t } = useTranslation();
	const { data: source } = useSource(sourceId);
	const { data: folder } = useOptionalEntry(folderId);
	useFolderPriority(folder?.item);

	const [options, updateOptions] = useBrowseOptions(location);
	const [isSearchOpen, setIsSearchOpen] = useState(false);
	const { inputText, searchText, setInputText } = useSearchText();
	const scope: BrowseScope = { ...location, ...options, searchText };
	const entries = useScopeEntries(scope);
	const title = (folderId === null ? source?.name : folder?.item.title) ?? "";

	function toggleSearch(): void {
		setIsSearchOpen(!isSearchOpen);
		setInputText("");
	}

	return (
		<Screen
			title={title}
			backdropItem={entries.rows?.[0]?.item}
			actions={
				<LibraryHeaderActions
					scope={scope}
					isSearchOpen={isSearchOpen}
					onSearchToggle={toggleSearch}
					onChange={updateOptions}
				/>
			}
			toolbar={
				<>
					{isSearchOpen && (
						<SearchField
							autoFocus
							label={t("library.search.folder")}
							value={inputText}
							onChangeText={setInputText}
						/>
					)}
					<LibraryToolbar
						scope={scope}
						hasDownloadedFilter={source !== undefined && isRemoteSource(source)}
						menuButton={<FolderMenuButton title={title} sourceId={sourceId} folder={folder} />}
						onChange={updateOptions}
					/>
					{source && <SyncStatus source={source} folder={folder} />}
				</>
			}
		>
			<MediaGrid
				entries={entries}
				emptyState={<LibraryEmptyState scope={scope} onChange={updateOptions} />}
				refreshControl={<SyncRefreshControl sourceId={sourceId} />}
				onEntryPress={(entry) => openEntry(entry, { type: "library", ...location, searchText })}
			/>
		</Screen>
	);
}
