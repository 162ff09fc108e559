import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddSourceButton } from "~/components/add-source-button";
import { EmptyState } from "~/components/empty-state";
import { ErrorState } from "~/components/error-state";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { SyncRefreshControl } from "~/components/sync-refresh-control";
import { FolderIcon } from "~/primitives/icons";
import { useSourceSummaries } from "~/queries/sources";
import { SourceRow } from "./source-row";
import { SourceRowSkeleton } from "./source-row-skeleton";

const SKELETON_KEYS = [0, 1, 2];

export function SourcesPage(): ReactNode {
	const { t } = useTranslation();
	const { data: sources, error, isPending, refetch } = useSourceSummaries();
	return (
		<Screen title={t("sources.title")} isTabRoot actions={<AddSourceButton size="small" />}>
			<ScreenScrollView refreshControl={<SyncRefreshControl />}>
				{isPending && SKELETON_KEYS.map((key) => <SourceRowSkeleton key={key} />)}
				{error && <ErrorState error={error} onRetry={refetch} />}
				{sources?.length === 0 && (
					<EmptyState
						icon={FolderIcon}
						title={t("sources.empty.title")}
						message={t("sources.empty.message")}
					>
						<AddSourceButton />
					</EmptyState>
				)}
				{sources?.map((source) => (
					<SourceRow key={source.id} source={source} />
				))}
			</ScreenScrollView>
		</Screen>
	);
}
