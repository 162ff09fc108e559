import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBookmarks } from "~/queries/bookmarks";
import { useMediaNavigation } from "../media/use-media-navigation";
import { Section } from "../section";
import { BookmarkRow } from "./bookmark-row";

/** A page section with the video's bookmarks. Renders nothing if it has none. */
export function BookmarkSection({ mediaId }: { mediaId: string }): ReactNode {
	const { t } = useTranslation();
	const { openPlayer } = useMediaNavigation();
	const { data: bookmarks } = useBookmarks(mediaId);
	if (!bookmarks?.length) {
		return null;
	}
	return (
		<Section title={t("bookmarks.title")}>
			{bookmarks.map((bookmark) => (
				<BookmarkRow
					key={bookmark.id}
					bookmark={bookmark}
					onPlay={() => openPlayer({ mediaId, startPositionSec: bookmark.timeSec })}
				/>
			))}
		</Section>
	);
}
