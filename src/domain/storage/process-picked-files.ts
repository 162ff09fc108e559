import type { PickedFile } from "~/services/file-picker";
import type { AppContext } from "../app-context";

/**
 * Opens the file picker and passes its files to `processFiles`. Then deletes the picker's
 * remaining copies, because a refused file can be large or hold credentials.
 */
export async function processPickedFiles<Result>(
	{ filePicker, fileStorage }: AppContext,
	processFiles: (files: PickedFile[]) => Promise<Result>,
): Promise<Result> {
	const files = await filePicker.pickFiles();
	try {
		return await processFiles(files);
	} finally {
		const copies = files.filter((file) => file.isTemporaryCopy);
		await Promise.allSettled(copies.map((file) => fileStorage.deleteTemporaryCopy(file.uri)));
	}
}
