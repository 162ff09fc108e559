import type { UseQueryResult } from "@tanstack/react-query";
import { use, useEffect } from "react";
import { folderContentTypes } from "~/database/schema/sources";
import { getFolderContentType } from "~/domain/sources/folder-content-type";
import { prioritizeFolder } from "~/domain/sync/sync-source";
import type { FolderContentType } from "~/models/folder-content-type";
import type { MediaItem } from "~/models/media-item";
import { useAppContext } from "~/state/app-context";
import { ScreenFocusContext } from "~/state/screen-focus";
import { useDatabaseQuery } from "./use-database-query";

/** `folderPath` is `""` for the source's root. The data is null if the source has no overrides. */
export function useFolderContentType(
	sourceId: string,
	folderPath: string,
): UseQueryResult<FolderContentType | null> {
	return useDatabaseQuery({
		queryKey: ["folderContentType", sourceId, folderPath],
		tables: [folderContentTypes],
		read: (context) => getFolderContentType(context, { sourceId, folderPath }),
	});
}

/** Makes the scan list `folder` first whenever the calling screen gains focus. */
export function useFolderPriority(folder: MediaItem | null | undefined): void {
	const context = useAppContext();
	const isFocused = use(ScreenFocusContext);
	const { sourceId, path } = folder ?? {};
	useEffect(() => {
		if (isFocused && sourceId && path) {
			prioritizeFolder(context, sourceId, path);
		}
	}, [context, isFocused, sourceId, path]);
}
