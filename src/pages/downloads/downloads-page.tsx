import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BrowseSourcesButton } from "~/components/browse-sources-button";
import { EmptyState } from "~/components/empty-state";
import { ErrorState } from "~/components/error-state";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { pauseDownloads, resumeDownloads } from "~/domain/downloads/download-queue";
import { isDownloadPending } from "~/domain/downloads/transitions";
import type { DownloadEntry } from "~/models/media-item";
import { Button } from "~/primitives/button";
import { DownloadIcon } from "~/primitives/icons";
import { useDownloadOverview } from "~/queries/downloads";
import { useWorkflow } from "~/queries/use-workflow";
import { DownloadList } from "./download-list";
import { DownloadListSkeleton } from "./download-list-skeleton";

export function DownloadsPage(): ReactNode {
	const { t } = useTranslation();
	const { data: overview, error, isLoading, refetch } = useDownloadOverview();
	const queue = overview?.queue ?? [];
	const firstEntry = queue[0] ?? overview?.groups[0]?.entry;
	return (
		<Screen
			title={t("common.tabs.downloads")}
			isTabRoot
			backdropItem={firstEntry?.item}
			actions={queue.length > 0 && <QueueButton queue={queue} />}
		>
			{overview && firstEntry ? (
				<DownloadList overview={overview} />
			) : (
				<ScreenScrollView>
					{isLoading && <DownloadListSkeleton />}
					{error && <ErrorState error={error} onRetry={refetch} />}
					{overview && !error && (
						<EmptyState
							icon={DownloadIcon}
							title={t("downloads.empty.title")}
							message={t("downloads.empty.message")}
						>
							<BrowseSourcesButton />
						</EmptyState>
					)}
				</ScreenScrollView>
			)}
		</Screen>
	);
}

function QueueButton({ queue }: { queue: DownloadEntry[] }): ReactNode {
	const { t } = useTranslation();
	const canPause = queue.some(({ download }) => isDownloadPending(download));
	const { mutate } = useWorkflow(canPause ? pauseDownloads : resumeDownloads);
	return (
		<Button
			size="small"
			label={t(canPause ? "downloads.pauseAll" : "downloads.resumeAll")}
			onPress={() => mutate({})}
		/>
	);
}
