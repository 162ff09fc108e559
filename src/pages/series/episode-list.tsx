import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { useScreenScrollProps } from "~/components/screen/screen-scroll";
import type { SeriesDetail } from "~/domain/library/series";
import { isRemoteSource } from "~/models/source";
import { Button } from "~/primitives/button";
import { SeriesIcon } from "~/primitives/icons";
import { EpisodeRow } from "./episode-row";
import { SeasonChips } from "./season-chips";
import { SeasonDownloadRow } from "./season-download-row";
import { SeriesHeader } from "./series-header";
import { useSeasonSelection } from "./use-season-selection";

export function EpisodeList({ detail }: { detail: SeriesDetail }): ReactNode {
	const { t } = useTranslation();
	const scrollProps = useScreenScrollProps();
	const { season, episodes, collapsedCount, selectSeason } = useSeasonSelection(detail);
	const hasSeasons = detail.seasons.some((seasonNumber) => seasonNumber !== null);

	const header = (
		<>
			<SeriesHeader detail={detail} />
			{hasSeasons && (
				<SeasonChips seasons={detail.seasons} selectedSeason={season} onSelect={selectSeason} />
			)}
			{isRemoteSource(detail.series.source) && (
				<SeasonDownloadRow detail={detail} season={season} />
			)}
			{collapsedCount > 0 && (
				<DetailColumn hasMargins>
					<Button
						variant="tonal"
						size="small"
						label={t("library.series.showEarlier", { count: collapsedCount })}
						onPress={() => selectSeason(season)}
					/>
				</DetailColumn>
			)}
		</>
	);
	return (
		<FlashList
			{...scrollProps}
			data={episodes}
			keyExtractor={({ item }) => item.id}
			maintainVisibleContentPosition={{ disabled: true }}
			ListHeaderComponent={header}
			ListEmptyComponent={
				<EmptyState
					icon={SeriesIcon}
					title={t("library.series.empty.title")}
					message={t("library.series.empty.message")}
				/>
			}
			renderItem={({ item: entry }) => (
				<DetailColumn>
					<EpisodeRow entry={entry} isNextUp={entry.item.id === detail.nextUp?.item.id} />
				</DetailColumn>
			)}
		/>
	);
}
