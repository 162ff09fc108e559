import type { ReactNode } from "react";
import { DetailScreen } from "~/components/media/detail/detail-screen";
import { useSeriesDetail } from "~/queries/library";
import { EpisodeList } from "./episode-list";

export function SeriesPage({ seriesId }: { seriesId: string }): ReactNode {
	const { data: detail, error, refetch } = useSeriesDetail(seriesId);
	return (
		<DetailScreen entry={detail?.series} error={error} onRetry={refetch}>
			{detail && <EpisodeList detail={detail} />}
		</DetailScreen>
	);
}
