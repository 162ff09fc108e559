import {
	deleteSource,
	getSource,
	listSourcesBeingRemoved,
	markSourceForRemoval,
} from "~/database/source-repository";
import { waitForDelay } from "~/services/delay";
import type { SourceClient } from "~/services/source-client";
import type { AppContext } from "../app-context";
import { getAlternateKeychainKey } from "../connections/save-source";
import { deleteDownloads } from "../downloads/download-queue";
import { runDeletion } from "../storage/run-deletion";
import { cancelSync } from "../sync/sync-source";
import { closeSourceClient, getSourceClient } from "./source-clients";
import { getSourceCacheDirectory, getSourceDocumentDirectory } from "./source-directories";

const REVOKE_TIMEOUT_MS = 2000;

/** Deletes the source's row last, so that the next launch can finish an interrupted removal. */
export async function removeSource(context: AppContext, sourceId: string): Promise<void> {
	const { keychainKey } = await getSource(context.database, sourceId);
	cancelSync(context, sourceId);
	await runDeletion({
		recordDeletion: () => markSourceForRemoval(context.database, sourceId),
		async deleteFiles() {
			await deleteDownloads(context, { sourceId });
			await context.fileStorage.deletePath(getSourceDocumentDirectory(sourceId));
		},
	});
	await tryRevokeAccess(await getSourceClient(context, sourceId));
	if (keychainKey !== null) {
		await context.secureStore.deleteSecret(keychainKey);
		// An interrupted edit can leave a secret under the alternate key.
		await context.secureStore.deleteSecret(getAlternateKeychainKey(keychainKey));
	}
	await context.fileStorage.deletePath(getSourceCacheDirectory(sourceId));
	await deleteSource(context.database, sourceId);
	closeSourceClient(context, sourceId);
}

export async function finishSourceRemovals(context: AppContext): Promise<void> {
	for (const { id } of await listSourcesBeingRemoved(context.database)) {
		await removeSource(context, id);
	}
}

/** A server that fails or does not answer must not prevent the removal. */
async function tryRevokeAccess(client: SourceClient): Promise<void> {
	const revocation = Promise.allSettled([client.revokeAccess?.()]);
	await Promise.race([revocation, waitForDelay(REVOKE_TIMEOUT_MS)]);
}
