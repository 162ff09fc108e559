import { getErrorCode } from "~/models/app-error";

interface Deletion {
	/** Writes to the database what lets the next launch finish an interrupted deletion. */
	recordDeletion(): Promise<void>;
	deleteFiles(): Promise<void>;
}

/** Records the deletion, then deletes the files. On a full disk the files go first, to free space. */
export async function runDeletion({ recordDeletion, deleteFiles }: Deletion): Promise<void> {
	try {
		await recordDeletion();
	} catch (error) {
		if (getErrorCode(error) !== "not_enough_space") {
			throw error;
		}
		await deleteFiles();
		return recordDeletion();
	}
	await deleteFiles();
}
