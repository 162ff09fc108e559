import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { MediaGrid } from "~/components/media/media-grid";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { MoreButton } from "~/components/more-button";
import { Screen } from "~/components/screen/screen";
import { SearchField } from "~/components/search/search-field";
import { useSearchText } from "~/components/search/use-search-text";
import { SyncRefreshControl } from "~/components/sync-refresh-control";
import { syncSource } from "~/domain/sync/sync-source";
import type { BrowseLocation, BrowseScope } from "~/models/browse-scope";
import { isRemoteSource } from "~/models/source";
import { useFolderPriority } from "~/queries/folders";
import { useOptionalEntry, useScopeEntries } from "~/queries/library";
import { useSource } from "~/queries/sources";
import { useWorkflow } from "~/queries/use-workflow";
import { useBrowseOptions } from "~/state/browse-options";
import { useSheet } from "~/state/sheet";
import { FolderMenu } from "./folder-menu";
import { LibraryEmptyState } from "./library-empty-state";
import { LibraryHeaderActions } from "./library-header-actions";
import { LibraryToolbar } from "./library-toolbar";
import { SyncStatus } from "./sync-status";

export function LibraryPage({ location }: { location: BrowseLocation }): ReactNode {
	const { openEntry } = useMediaNavigation();
	const { sourceId, folderId } = location;
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { data: source } = useSource(sourceId);
	const { data: folder } = useOptionalEntry(folderId);
	const sync = useWorkflow(syncSource);
	const refreshSource = (): void => sync.mutate(sourceId);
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

	function openMenu(): void {
		if (folder !== undefined) {
			openSheet(
				<FolderMenu title={title} sourceId={sourceId} folder={folder} onRefresh={refreshSource} />,
			);
		}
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
						menuButton={<MoreButton name={title} onPress={openMenu} />}
						onChange={updateOptions}
					/>
					{source && (
						<SyncStatus source={source} folderPath={folderId === null ? "" : folder?.item.path} />
					)}
				</>
			}
		>
			<MediaGrid
				entries={entries}
				emptyState={
					<LibraryEmptyState scope={scope} onChange={updateOptions} onRefresh={refreshSource} />
				}
				refreshControl={<SyncRefreshControl sourceId={sourceId} />}
				onEntryPress={(entry) => openEntry(entry, { type: "library", ...location, searchText })}
			/>
		</Screen>
	);
}
