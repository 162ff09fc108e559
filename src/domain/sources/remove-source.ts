import { deleteSource } from "~/database/source-repository";
import type { AppContext } from "../app-context";
import { getSourceCacheDirectory, getSourceDocumentDirectory } from "./source-directories";

/** Deletes the source's files first, so that an interrupted removal can be repeated. */
export async function removeSource(context: AppContext, sourceId: string): Promise<void> {
	await context.fileStorage.deletePath(getSourceDocumentDirectory(sourceId));
	await context.fileStorage.deletePath(getSourceCacheDirectory(sourceId));
	await deleteSource(context.database, sourceId);
	context.sourceClients.delete(sourceId);
}
