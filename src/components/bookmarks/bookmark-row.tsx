import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { deleteBookmark } from "~/database/bookmark-repository";
import { bookmarkNameSchema, renameBookmark } from "~/domain/bookmarks/bookmarks";
import type { Bookmark } from "~/models/bookmark";
import { BookmarkIcon } from "~/primitives/custom-icons";
import { Icon } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { useSheet } from "~/state/sheet";
import { formatTimecode } from "~/translations/format-text";
import { ListRow } from "../list-row";
import { MoreButton } from "../more-button";
import { DeleteRow } from "../sheet/delete-row";
import { RenameRow } from "../sheet/rename-row";
import { SheetBody } from "../sheet/sheet-body";

export function BookmarkRow({
	bookmark,
	onPlay,
}: {
	bookmark: Bookmark;
	onPlay(): void;
}): ReactNode {
	const { openSheet } = useSheet();
	return (
		<ListRow
			title={bookmark.name}
			leading={<Icon icon={BookmarkIcon} />}
			trailing={
				<Text color="secondaryText" isTabular>
					{formatTimecode(bookmark.timeSec)}
				</Text>
			}
			actions={
				<MoreButton
					name={bookmark.name}
					onPress={() => openSheet(<BookmarkActionSheet bookmark={bookmark} />)}
				/>
			}
			onPress={onPlay}
		/>
	);
}

function BookmarkActionSheet({ bookmark }: { bookmark: Bookmark }): ReactNode {
	const { t } = useTranslation();
	return (
		<SheetBody title={bookmark.name}>
			<RenameRow
				label={t("common.rename")}
				title={t("bookmarks.rename")}
				initialName={bookmark.name}
				nameSchema={bookmarkNameSchema}
				onSave={(context, name) => renameBookmark(context, bookmark.id, name)}
			/>
			<DeleteRow
				label={t("common.delete")}
				title={t("bookmarks.delete.title", { name: bookmark.name })}
				message={t("bookmarks.delete.message", { time: formatTimecode(bookmark.timeSec) })}
				confirmLabel={t("bookmarks.delete.confirm")}
				onConfirm={({ database }) => deleteBookmark(database, bookmark.id)}
			/>
		</SheetBody>
	);
}
