import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { addBookmark, bookmarkNameSchema } from "~/domain/bookmarks/bookmarks";
import type { Bookmark } from "~/models/bookmark";
import { showToast } from "~/primitives/toast";
import { formatTimecode } from "~/translations/format-text";
import { NameSheet } from "../sheet/name-sheet";

export function AddBookmarkSheet({
	mediaId,
	timeSec,
}: Pick<Bookmark, "mediaId" | "timeSec">): ReactNode {
	const { t } = useTranslation();
	return (
		<NameSheet
			title={t("bookmarks.newAt", { time: formatTimecode(timeSec) })}
			nameSchema={bookmarkNameSchema}
			onSave={async (context, name) => {
				await addBookmark(context, { mediaId, name, timeSec });
				void context.haptics.playSuccess();
				showToast(t("bookmarks.saved"));
			}}
		/>
	);
}
