import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { BookmarksSheet } from "~/components/bookmarks/bookmarks-sheet";
import { useChannelAction } from "~/components/media/actions/channel-action";
import { useFavouriteAction } from "~/components/media/actions/favourite-action";
import { useWatchedAction } from "~/components/media/actions/watched-action";
import type { MediaEntry } from "~/models/media-item";
import { isRemoteSource } from "~/models/source";
import { BookmarkIcon } from "~/primitives/custom-icons";
import { useSheet } from "~/state/sheet";
import { CaptionedButton } from "./captioned-button";
import { DownloadButton } from "./download-button";

export function MovieActions({ entry }: { entry: MediaEntry }): ReactNode {
	return (
		<View style={styles.row}>
			{isRemoteSource(entry.source) && <DownloadButton entry={entry} />}
			<ChannelButton mediaId={entry.item.id} />
			<FavouriteButton entry={entry} />
			<WatchedButton entry={entry} />
			<BookmarksButton mediaId={entry.item.id} />
		</View>
	);
}

function ChannelButton({ mediaId }: { mediaId: string }): ReactNode {
	const { t } = useTranslation();
	return <CaptionedButton {...useChannelAction(mediaId)} caption={t("channels.addToCaption")} />;
}

function FavouriteButton({ entry }: { entry: MediaEntry }): ReactNode {
	const { t } = useTranslation();
	return <CaptionedButton {...useFavouriteAction(entry)} caption={t("media.favourite")} />;
}

function WatchedButton({ entry }: { entry: MediaEntry }): ReactNode {
	const { t } = useTranslation();
	return (
		<CaptionedButton {...useWatchedAction(entry, !entry.isWatched)} caption={t("media.watched")} />
	);
}

function BookmarksButton({ mediaId }: { mediaId: string }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const label = t("bookmarks.title");
	return (
		<CaptionedButton
			icon={BookmarkIcon}
			label={label}
			caption={label}
			onPress={() => openSheet(<BookmarksSheet mediaId={mediaId} />)}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	// Five captions need part of the screen's margins at a width of 320 pt.
	row: { flexDirection: "row", marginHorizontal: -theme.space(1) },
}));
