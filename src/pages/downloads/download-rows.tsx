import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DownloadStatusLine } from "~/components/downloads/download-status";
import { ListRow } from "~/components/list-row";
import { useTransferAction } from "~/components/media/actions/download-actions";
import { Artwork } from "~/components/media/artwork";
import { MediaActionSheet } from "~/components/media/media-action-sheet";
import { getTimeLeftText } from "~/components/media/media-caption";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { MoreButton } from "~/components/more-button";
import type { DownloadGroup } from "~/domain/downloads/download-overview";
import { sumBytesDone } from "~/domain/downloads/storage-usage";
import type { DownloadEntry, MediaEntry } from "~/models/media-item";
import { Icon } from "~/primitives/icon";
import { IconButton } from "~/primitives/icon-button";
import { CollapseIcon, ExpandIcon } from "~/primitives/icons";
import { useSheet } from "~/state/sheet";
import { formatEpisodeNumber, formatFileSize, formatResolution } from "~/translations/format-media";
import { joinCaptionParts } from "~/translations/format-text";

export const POSTER_WIDTH = 48;
const STILL_WIDTH = 84;

export function QueueRow({ entry }: { entry: DownloadEntry }): ReactNode {
	const { item, seriesTitle, download } = entry;
	const action = useTransferAction(item.id, download.state);
	const title = joinCaptionParts(seriesTitle, formatEpisodeNumber(item) ?? item.title);
	return (
		<EntryRow
			entry={entry}
			title={title}
			button={<IconButton {...action} variant="tonal" label={`${action.label}, ${title}`} />}
		>
			<View style={styles.status}>
				<DownloadStatusLine download={download} sourceStatus={entry.source.status} />
			</View>
		</EntryRow>
	);
}

export function VideoRow({ entry }: { entry: DownloadEntry }): ReactNode {
	const { t } = useTranslation();
	const { openPlayer } = useMediaNavigation();
	const { item, download } = entry;
	const format =
		item.formats.find(({ versionId }) => versionId === download.versionId) ?? item.formats[0];
	return (
		<EntryRow
			entry={entry}
			title={joinCaptionParts(formatEpisodeNumber(item), item.title)}
			caption={joinCaptionParts(
				format && formatResolution(format),
				formatFileSize(download.bytesDone),
				entry.isWatched ? t("media.watched") : getTimeLeftText(entry),
			)}
			isNested={item.seriesId !== null}
			onPress={() => openPlayer({ mediaId: item.id })}
		/>
	);
}

interface SeriesRowProps {
	group: DownloadGroup;
	isExpanded: boolean;
	onToggle(): void;
}

export function SeriesRow({
	group: { entry, videos },
	isExpanded,
	onToggle,
}: SeriesRowProps): ReactNode {
	const { t } = useTranslation();
	return (
		<EntryRow
			entry={entry}
			title={entry.item.title}
			caption={joinCaptionParts(
				t("media.episodeCount", { count: videos.length }),
				formatFileSize(sumBytesDone(videos.map((video) => video.download))),
			)}
			trailing={
				<Icon icon={isExpanded ? CollapseIcon : ExpandIcon} color="secondaryText" size={18} />
			}
			onPress={onToggle}
		/>
	);
}

interface EntryRowProps {
	entry: MediaEntry;
	title: string;
	caption?: string;
	/** Indents the row below its series, and shows a still in place of the poster. */
	isNested?: boolean;
	trailing?: ReactNode;
	button?: ReactNode;
	children?: ReactNode;
	/** Defaults to opening the action sheet. */
	onPress?(): void;
}

function EntryRow({ entry, isNested, button, onPress, ...rowProps }: EntryRowProps): ReactNode {
	const { openSheet } = useSheet();
	const openActionSheet = (): void => openSheet(<MediaActionSheet entry={entry} />);
	return (
		<ListRow
			{...rowProps}
			hasDivider={false}
			leading={
				<View style={[styles.artwork, isNested && styles.nestedArtwork]}>
					<Artwork
						item={entry.item}
						shape={isNested ? "landscape" : "portrait"}
						width={isNested ? STILL_WIDTH : POSTER_WIDTH}
					/>
				</View>
			}
			actions={
				<>
					{button}
					<MoreButton name={rowProps.title} onPress={openActionSheet} />
				</>
			}
			onPress={onPress ?? openActionSheet}
			onLongPress={openActionSheet}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	artwork: { marginVertical: -theme.space(0.5) },
	nestedArtwork: { marginLeft: theme.space(2) },
	status: { marginRight: theme.space(1.5) },
}));
