import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { playFrom } from "~/domain/playback/transport";
import { Button } from "~/primitives/button";
import { BookmarkIcon } from "~/primitives/custom-icons";
import { AddBookmarkIcon } from "~/primitives/icons";
import { TextSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useBookmarks } from "~/queries/bookmarks";
import type { PlaybackEngine } from "~/services/playback-engine";
import { useSheet } from "~/state/sheet";
import { formatTimecode } from "~/translations/format-text";
import { EmptyState } from "../empty-state";
import { ErrorState } from "../error-state";
import { useMediaNavigation } from "../media/use-media-navigation";
import { SheetBody, SheetSection } from "../sheet/sheet-body";
import { AddBookmarkSheet } from "./add-bookmark-sheet";
import { BookmarkRow } from "./bookmark-row";

interface BookmarksSheetProps {
	mediaId: string;
	/** The engine that is playing the video. Without it, a bookmark opens the Player. */
	engine?: PlaybackEngine;
}

export function BookmarksSheet({ mediaId, engine }: BookmarksSheetProps): ReactNode {
	const { t } = useTranslation();
	const { openPlayer } = useMediaNavigation();
	const { closeSheet } = useSheet();
	const { data: bookmarks, error, isPending, refetch } = useBookmarks(mediaId);

	function playBookmark(timeSec: number): void {
		closeSheet();
		if (engine) {
			playFrom(engine, timeSec);
		} else {
			openPlayer({ mediaId, startPositionSec: timeSec });
		}
	}

	return (
		<SheetBody title={t("bookmarks.title")}>
			{engine && <AddBookmarkButton mediaId={mediaId} engine={engine} />}
			{error && <ErrorState error={error} onRetry={refetch} />}
			{isPending && (
				<SheetSection>
					<TextSkeleton width="60%" />
				</SheetSection>
			)}
			{bookmarks?.length === 0 && engine && (
				<SheetSection>
					<Text color="secondaryText">{t("bookmarks.empty")}</Text>
				</SheetSection>
			)}
			{bookmarks?.length === 0 && !engine && (
				<EmptyState
					icon={BookmarkIcon}
					title={t("bookmarks.emptyOutsidePlayer.title")}
					message={t("bookmarks.emptyOutsidePlayer.message")}
				>
					<Button variant="tonal" label={t("common.done")} onPress={closeSheet} />
				</EmptyState>
			)}
			{bookmarks?.map((bookmark) => (
				<BookmarkRow
					key={bookmark.id}
					bookmark={bookmark}
					onPlay={() => playBookmark(bookmark.timeSec)}
				/>
			))}
		</SheetBody>
	);
}

function AddBookmarkButton({ mediaId, engine }: Required<BookmarksSheetProps>): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	// The viewer means the position at which the sheet opened, although playback continues.
	const [timeSec] = useState(() => engine.getSnapshot().positionSec);
	return (
		<SheetSection>
			<Button
				icon={AddBookmarkIcon}
				label={t("bookmarks.addAt", { time: formatTimecode(timeSec) })}
				onPress={() => {
					engine.pause();
					openSheet(<AddBookmarkSheet mediaId={mediaId} timeSec={timeSec} />);
				}}
			/>
		</SheetSection>
	);
}
