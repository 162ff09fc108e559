import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddSourceButton } from "~/components/add-source-button";
import { EmptyState } from "~/components/empty-state";
import { MediaGrid } from "~/components/media/media-grid";
import { openPlayer } from "~/components/media/media-navigation";
import { Screen } from "~/components/screen/screen";
import { VideoIcon } from "~/primitives/icons";
import { useLibraryEntries } from "~/queries/media-entries";
import { useSource } from "~/queries/sources";

export function LibraryPage({ sourceId }: { sourceId: string }): ReactNode {
	const { t } = useTranslation();
	const { data: source } = useSource(sourceId);
	const entries = useLibraryEntries(sourceId);
	return (
		<Screen title={source?.name ?? ""} backdropItem={entries.rows?.[0]?.item}>
			<MediaGrid
				entries={entries}
				onEntryPress={({ item }) => openPlayer({ mediaId: item.id })}
				emptyState={
					<EmptyState
						icon={VideoIcon}
						title={t("library.empty.title")}
						message={t("library.empty.message")}
					>
						<AddSourceButton />
					</EmptyState>
				}
			/>
		</Screen>
	);
}
