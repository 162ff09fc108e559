import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { NoResults } from "~/components/search/no-results";
import { syncSource } from "~/domain/sync/sync-source";
import type { BrowseOptions, BrowseScope } from "~/models/browse-scope";
import { Button } from "~/primitives/button";
import { StarIcon } from "~/primitives/custom-icons";
import { DownloadedIcon, FolderIcon, VideoIcon } from "~/primitives/icons";
import { useSyncState } from "~/queries/sources";
import { useWorkflow } from "~/queries/use-workflow";

interface LibraryEmptyStateProps {
	scope: BrowseScope;
	onChange(changes: Partial<BrowseOptions>): void;
}

/** Names the reason why `scope` has no entries, and offers the way to get some. */
export function LibraryEmptyState({ scope, onChange }: LibraryEmptyStateProps): ReactNode {
	const { t } = useTranslation();
	const { isScanning } = useSyncState(scope.sourceId);
	const sync = useWorkflow(syncSource);

	function getTexts(reason: "downloaded" | "favourites" | "scanning" | "subfolders" | "media"): {
		title: string;
		message: string;
	} {
		return {
			title: t(`library.empty.${reason}.title`),
			message: t(`library.empty.${reason}.message`),
		};
	}

	if (scope.searchText !== "") {
		return <NoResults searchText={scope.searchText} />;
	}
	if (scope.onlyDownloaded && scope.view === "media") {
		return (
			<EmptyState icon={DownloadedIcon} {...getTexts("downloaded")}>
				<Button label={t("library.showAll")} onPress={() => onChange({ onlyDownloaded: false })} />
			</EmptyState>
		);
	}
	if (scope.onlyFavourites) {
		return (
			<EmptyState icon={StarIcon} {...getTexts("favourites")}>
				<Button label={t("library.showAll")} onPress={() => onChange({ onlyFavourites: false })} />
			</EmptyState>
		);
	}
	if (isScanning) {
		return <EmptyState icon={VideoIcon} {...getTexts("scanning")} />;
	}
	if (scope.view === "subfolders") {
		return (
			<EmptyState icon={FolderIcon} {...getTexts("subfolders")}>
				<Button
					label={t("library.empty.subfolders.action")}
					onPress={() => onChange({ view: "media" })}
				/>
			</EmptyState>
		);
	}
	return (
		<EmptyState icon={VideoIcon} {...getTexts("media")}>
			<Button label={t("library.refresh")} onPress={() => sync.mutate(scope.sourceId)} />
		</EmptyState>
	);
}
