import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { deleteBookmark } from "~/database/bookmark-repository";
import { bookmarkNameSchema, renameBookmark } from "~/domain/bookmarks/bookmarks";
import type { Bookmark } from "~/models/bookmark";
import { BookmarkIcon } from "~/primitives/custom-icons";
import { Icon } from "~/primitives/icon";
import { DeleteIcon, EditIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useSheet } from "~/state/sheet";
import { formatTimecode } from "~/translations/format-text";
import { ListRow } from "../list-row";
import { MoreButton } from "../more-button";
import { ActionRow } from "../sheet/action-row";
import { ConfirmationSheet } from "../sheet/confirmation-sheet";
import { NameSheet } from "../sheet/name-sheet";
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
	const { openSheet } = useSheet();
	const renameSheet = (
		<NameSheet
			title={t("bookmarks.rename")}
			initialName={bookmark.name}
			nameSchema={bookmarkNameSchema}
			onSave={(context, name) => renameBookmark(context, bookmark.id, name)}
		/>
	);
	const deleteSheet = (
		<ConfirmationSheet
			title={t("bookmarks.delete.title", { name: bookmark.name })}
			message={t("bookmarks.delete.message", { time: formatTimecode(bookmark.timeSec) })}
			confirmLabel={t("bookmarks.delete.confirm")}
			onConfirm={({ database }) => deleteBookmark(database, bookmark.id)}
		/>
	);
	return (
		<SheetBody title={bookmark.name}>
			<ActionRow
				icon={EditIcon}
				label={t("common.rename")}
				onPress={() => openSheet(renameSheet)}
			/>
			<ActionRow
				icon={DeleteIcon}
				label={t("common.delete")}
				isDestructive
				onPress={() => openSheet(deleteSheet)}
			/>
		</SheetBody>
	);
}
