import { findImportedFile, insertImportedFile } from "~/database/imported-file-repository";
import {
	confirmSource,
	findSourceByType,
	insertProvisionalSource,
} from "~/database/source-repository";
import { splitFileName } from "~/formats/file-names/file-name";
import type { PickedFile } from "~/services/file-picker";
import type { StoredFile } from "~/services/file-storage";
import type { AppContext } from "../app-context";
import { removeSource } from "../sources/remove-source";
import { restartSync, waitForSyncCompletion } from "../sync/sync-source";
import { copyPickedVideo } from "./copy-picked-video";
import type { ImportFailure, ImportOutcome } from "./import-outcome";

export interface ImportProgress {
	fileName: string;
	fileIndex: number;
	/** Of the current file, from 0 to 1. */
	copiedFraction: number;
}

export interface ImportRequest {
	files: PickedFile[];
	/** The name of the `imported` source, if this import creates it. */
	sourceName: string;
	onProgress?: (progress: ImportProgress) => void;
}

export interface ImportResult extends ImportOutcome {
	sourceId: string;
}

/** Copies `files` into the app. A file that fails is reported and does not stop the others. */
export async function importFiles(
	context: AppContext,
	{ files, sourceName, onProgress }: ImportRequest,
): Promise<ImportResult> {
	const { database } = context;
	const existingSource = await findSourceByType(database, "imported");
	const { id: sourceId } =
		existingSource ??
		(await insertProvisionalSource(database, {
			id: context.createUuid(),
			type: "imported",
			name: sourceName,
		}));

	const failures: ImportFailure[] = [];
	for (const [fileIndex, file] of files.entries()) {
		try {
			const copy = await copyPickedVideo(context, sourceId, file, (copiedFraction) =>
				onProgress?.({ fileName: file.name, fileIndex, copiedFraction }),
			);
			await registerCopy(context, sourceId, file.name, copy);
		} catch (error) {
			failures.push({ file, error });
		}
	}

	const importedCount = files.length - failures.length;
	if (importedCount > 0) {
		await restartSync(context, sourceId);
		await waitForSyncCompletion(context, sourceId);
	} else if (!existingSource) {
		await removeSource(context, sourceId);
	}
	return { sourceId, importedCount, failures };
}

/** Deletes `copy` if its row cannot be stored. */
async function registerCopy(
	context: AppContext,
	sourceId: string,
	pickedName: string,
	copy: StoredFile,
): Promise<void> {
	try {
		const name = await findUnusedName(context, pickedName);
		await context.database.runTransaction(async (transaction) => {
			await insertImportedFile(transaction, {
				name,
				sourceId,
				storagePath: copy.path,
				sizeBytes: copy.sizeBytes,
				importedAt: new Date(),
			});
			await confirmSource(transaction, sourceId);
		});
	} catch (error) {
		await context.fileStorage.deletePath(copy.path);
		throw error;
	}
}

/** Returns `pickedName` as one visible path segment, numbered if another import has that name. */
async function findUnusedName(context: AppContext, pickedName: string): Promise<string> {
	let name = pickedName.replace(/^\.|\//g, "_");
	const { stem, extension } = splitFileName(name);
	for (let copyNumber = 2; await findImportedFile(context.database, name); copyNumber++) {
		name = `${stem} (${copyNumber}).${extension}`;
	}
	return name;
}
