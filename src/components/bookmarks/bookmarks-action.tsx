import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { MediaItem } from "~/models/media-item";
import { BookmarkIcon } from "~/primitives/custom-icons";
import { useSheet } from "~/state/sheet";
import { ActionRow } from "../sheet/action-row";
import { BookmarksSheet } from "./bookmarks-sheet";

/** The row of a video's action sheet that lists its bookmarks. */
export function BookmarksAction({ item }: { item: MediaItem }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	return (
		<ActionRow
			icon={BookmarkIcon}
			label={t("bookmarks.title")}
			onPress={() => openSheet(<BookmarksSheet mediaId={item.id} />)}
		/>
	);
}
