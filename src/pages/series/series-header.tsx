import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useChannelAction } from "~/components/media/actions/channel-action";
import { useFavouriteAction } from "~/components/media/actions/favourite-action";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { DetailHeading } from "~/components/media/detail/detail-heading";
import { Hero } from "~/components/media/detail/hero";
import { PlayButtonRow, SquareButton } from "~/components/media/detail/play-button-row";
import { Synopsis } from "~/components/media/detail/synopsis";
import { getPlayLabel } from "~/components/media/play-label";
import { SourceNotice } from "~/components/media/source-notice";
import { isAvailable } from "~/domain/library/availability";
import type { SeriesDetail } from "~/domain/library/series";
import { type MediaEntry, SPECIALS_SEASON } from "~/models/media-item";
import { joinCaptionParts } from "~/translations/format-text";

export function SeriesHeader({ detail }: { detail: SeriesDetail }): ReactNode {
	const { series, startEpisode } = detail;
	const { item } = series;
	return (
		<View style={styles.header}>
			<Hero item={item} heightFraction={0.365}>
				<DetailHeading title={item.title} caption={getSeriesCaption(detail)} />
			</Hero>
			<DetailColumn hasMargins>
				{!isAvailable(series) && <SourceNotice sourceId={series.source.id} />}
				{startEpisode && (
					<PlayButtonRow video={startEpisode} label={getPlayLabel(startEpisode)}>
						<ChannelButton mediaId={item.id} />
						<FavouriteButton entry={series} />
					</PlayButtonRow>
				)}
				{item.overview ? <Synopsis text={item.overview} collapsedLineCount={2} /> : null}
			</DetailColumn>
		</View>
	);
}

function ChannelButton({ mediaId }: { mediaId: string }): ReactNode {
	return <SquareButton {...useChannelAction(mediaId)} />;
}

function FavouriteButton({ entry }: { entry: MediaEntry }): ReactNode {
	return <SquareButton {...useFavouriteAction(entry)} />;
}

function getSeriesCaption({ series, seasons, episodes }: SeriesDetail): string {
	const seasonCount = seasons.filter(
		(season) => season !== null && season !== SPECIALS_SEASON,
	).length;
	const unwatchedCount = episodes.filter((episode) => !episode.isWatched).length;
	return joinCaptionParts(
		series.item.year,
		seasonCount > 0 && t("library.series.seasonCount", { count: seasonCount }),
		unwatchedCount > 0 && t("library.series.unwatchedCount", { count: unwatchedCount }),
		series.isWatched && t("media.watched"),
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { paddingBottom: theme.space(1) },
}));
