import { listFonts } from "~/database/font-repository";
import { listImportedFiles } from "~/database/imported-file-repository";
import { listSources } from "~/database/source-repository";
import { listAddedSubtitlePaths } from "~/database/subtitle-repository";
import type { StoragePath } from "~/services/file-storage";
import type { AppContext } from "../app-context";
import { getImportDirectory } from "../imports/copy-picked-video";
import { PICKED_STRM_DIRECTORY } from "../links/import-strm-files";
import { getSourceSubtitleDirectory } from "../sources/source-directories";
import { FONT_DIRECTORY } from "../subtitles/imported-fonts";

/** Deletes the copies of picked files that have no row, because an import or a deletion was interrupted. */
export async function deleteOrphanedCopies(context: AppContext): Promise<void> {
	const { fileStorage } = context;
	const directories = await listCopyDirectories(context);
	const fileLists = await Promise.all(directories.map((path) => fileStorage.listFiles(path)));
	const recordedPaths = new Set(await listRecordedPaths(context));
	for (const { path } of fileLists.flat()) {
		if (!recordedPaths.has(path)) {
			await fileStorage.deletePath(path);
		}
	}
}

async function listCopyDirectories({ database }: AppContext): Promise<StoragePath[]> {
	const sources = await listSources(database);
	return [
		FONT_DIRECTORY,
		PICKED_STRM_DIRECTORY,
		...sources.flatMap(({ id }) => [getImportDirectory(id), getSourceSubtitleDirectory(id)]),
	];
}

async function listRecordedPaths({ database }: AppContext): Promise<StoragePath[]> {
	return [
		...(await listFonts(database)).map((font) => font.filePath),
		...(await listImportedFiles(database)).map((file) => file.storagePath),
		...(await listAddedSubtitlePaths(database)),
	];
}
