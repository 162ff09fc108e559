import { deleteFont, type ImportedFont, insertFont, listFonts } from "~/database/font-repository";
import { MAX_FONT_SIZE_BYTES, readFontFaces } from "~/formats/fonts/read-font-faces";
import type { PickedFile } from "~/services/file-picker";
import type { StoragePath } from "~/services/file-storage";
import { readWholeFile } from "~/services/range-reader";
import type { AppContext } from "../app-context";
import type { ImportFailure, ImportOutcome } from "../imports/import-outcome";
import { storePickedFile } from "./store-picked-file";

export const FONT_DIRECTORY = "documents/fonts";

/** Copies `files` into the app. A file that fails is reported and does not stop the others. */
export async function importFonts(
	context: AppContext,
	files: PickedFile[],
): Promise<ImportOutcome> {
	const failures: ImportFailure[] = [];
	for (const file of files) {
		await importFont(context, file).catch((error) => failures.push({ file, error }));
	}
	return { importedCount: files.length - failures.length, failures };
}

export async function deleteImportedFont(context: AppContext, font: ImportedFont): Promise<void> {
	await deleteFont(context.database, font.id);
	await context.fileStorage.deletePath(font.filePath);
}

/** Replaces an earlier import whose internal names are all the same. */
async function importFont(context: AppContext, file: PickedFile): Promise<void> {
	const earlierFonts = await listFonts(context.database);
	const { names } = await storeFont(context, file);
	const duplicate = earlierFonts.find((font) => font.names.join() === names.join());
	if (duplicate) {
		await deleteImportedFont(context, duplicate);
	}
}

function storeFont(context: AppContext, file: PickedFile): Promise<ImportedFont> {
	const id = context.createUuid();
	const path: StoragePath = `${FONT_DIRECTORY}/${id}.ttf`;

	return storePickedFile(context, { file, path, maxSizeBytes: MAX_FONT_SIZE_BYTES }, async () => {
		const bytes = await readWholeFile(context.fileStorage.openReader(path), MAX_FONT_SIZE_BYTES);
		const faces = readFontFaces(bytes);
		const font = {
			id,
			family: [...new Set(faces.map(({ family }) => family))].join(", "),
			filePath: path,
			fileName: file.name,
			names: [...new Set(faces.flatMap((face) => [...face.familyNames, ...face.alternateNames]))],
		};
		await insertFont(context.database, font);
		return font;
	});
}
