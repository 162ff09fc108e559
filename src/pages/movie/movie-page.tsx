import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { BookmarkSection } from "~/components/bookmarks/bookmark-section";
import { Artwork } from "~/components/media/artwork";
import { DetailColumn } from "~/components/media/detail/detail-column";
import { DetailHeading } from "~/components/media/detail/detail-heading";
import { DetailScreen } from "~/components/media/detail/detail-screen";
import { Hero } from "~/components/media/detail/hero";
import { PlayButtonRow, SquareButton } from "~/components/media/detail/play-button-row";
import { Synopsis } from "~/components/media/detail/synopsis";
import { getRunningTimeText, getTimeLeftText } from "~/components/media/media-caption";
import { getPlayLabel } from "~/components/media/play-label";
import { SourceNotice } from "~/components/media/source-notice";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { isAvailable } from "~/domain/library/availability";
import { getPlayedFraction, isResumable } from "~/domain/playback/progress-rules";
import type { MediaEntry } from "~/models/media-item";
import { RestartIcon } from "~/primitives/icons";
import { ProgressBar } from "~/primitives/progress-bar";
import { useMediaEntry } from "~/queries/media-entries";
import { joinCaptionParts } from "~/translations/format-text";
import { FormatSection } from "./format-section";
import { MovieActions } from "./movie-actions";

export function MoviePage({ mediaId }: { mediaId: string }): ReactNode {
	const { data: entry, error, refetch } = useMediaEntry(mediaId);
	return (
		<DetailScreen entry={entry} error={error} onRetry={refetch}>
			{entry && <MovieContent entry={entry} />}
		</DetailScreen>
	);
}

function MovieContent({ entry }: { entry: MediaEntry }): ReactNode {
	const { item, source } = entry;
	return (
		<ScreenScrollView>
			<Hero
				item={item}
				heightFraction={0.43}
				poster={
					<View style={styles.poster}>
						<Artwork item={item} shape="portrait" width={112} />
					</View>
				}
			>
				<DetailHeading
					title={item.title}
					caption={joinCaptionParts(item.year, getRunningTimeText(entry), source.name)}
				/>
			</Hero>
			<DetailColumn hasMargins>
				{!isAvailable(entry) && <SourceNotice sourceId={source.id} />}
				<PlayButtons entry={entry} />
				<MovieActions entry={entry} />
				{item.overview ? <Synopsis text={item.overview} collapsedLineCount={3} /> : null}
			</DetailColumn>
			<View style={styles.sections}>
				<DetailColumn>
					<FormatSection entry={entry} />
					<BookmarkSection mediaId={item.id} />
				</DetailColumn>
			</View>
		</ScreenScrollView>
	);
}

function PlayButtons({ entry }: { entry: MediaEntry }): ReactNode {
	const { t } = useTranslation();
	const { openPlayer } = useMediaNavigation();
	const canResume = isResumable(entry) && isAvailable(entry);
	return (
		<>
			<PlayButtonRow
				video={entry}
				label={joinCaptionParts(getPlayLabel(entry), getTimeLeftText(entry))}
			>
				{canResume && (
					<SquareButton
						icon={RestartIcon}
						label={t("media.playFromStart")}
						onPress={() => openPlayer({ mediaId: entry.item.id, startPositionSec: 0 })}
					/>
				)}
			</PlayButtonRow>
			{canResume && <ProgressBar fraction={getPlayedFraction(entry)} />}
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	poster: {
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.background,
		boxShadow: "0 4px 16px rgba(0, 0, 0, 0.3)",
	},
	sections: { marginTop: theme.space(1) },
}));
