import type { Queryable } from "~/database/database";
import { updateSource } from "~/database/source-repository";
import { AppError } from "~/models/app-error";
import type { Source } from "~/models/source";
import type { FolderAccess } from "~/services/folder-access";
import type { SourceClient } from "~/services/source-client";
import { createFileSourceClient } from "../file-based/file-source-client";
import { createLocalFileTree } from "./local-file-tree";

export function createLocalFolderClient(
	source: Source,
	folderAccess: FolderAccess,
	database: Queryable,
): SourceClient {
	if (source.folderBookmark === null) {
		throw new Error(`Source id=${source.id} has no folderBookmark`);
	}
	let bookmark = source.folderBookmark;

	async function resolveRootUri(): Promise<string> {
		const folder = await folderAccess.resolveBookmark(bookmark).catch((cause) => {
			throw new AppError("access_lost", `The grant of source id=${source.id} is lost`, { cause });
		});
		if (folder.bookmark !== bookmark) {
			bookmark = folder.bookmark;
			await updateSource(database, source.id, { folderBookmark: bookmark });
		}
		return folder.uri;
	}

	return {
		...createFileSourceClient(createLocalFileTree(folderAccess, resolveRootUri)),
		revokeAccess: () => folderAccess.releaseBookmark(bookmark),
	};
}
