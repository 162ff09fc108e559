import { getSource, insertSource, updateSource } from "~/database/source-repository";
import type { Source } from "~/models/source";
import type { AppContext } from "../app-context";
import { closeSourceClient } from "../sources/source-clients";
import { cancelSync, startSync } from "../sync/sync-source";

export interface SaveSourceRequest {
	/** The source to change, which keeps its items and history. Absent for a new source. */
	source?: Source;
	/** The id for a new source, if its connection has already used one. */
	id?: string;
	fields: Pick<Source, "type" | "name" | "baseUrl" | "username"> &
		Partial<Pick<Source, "serverUserId">>;
	/** The password or token. It is stored only in the keychain. */
	secret: string;
}

/**
 * Stores a remote source whose connection has been tested, and starts its sync. An interruption
 * can leave a source that needs a sign-in, but no secret without a source or with another address.
 */
export async function saveSource(context: AppContext, request: SaveSourceRequest): Promise<Source> {
	const { source, fields, secret } = request;
	const id = source?.id ?? request.id ?? context.createUuid();
	const keychainKey = source?.keychainKey ?? `source.${id}`;
	const changes = { ...fields, keychainKey, status: "ok" } as const;

	cancelSync(context, id);
	if (source) {
		if (source.baseUrl !== fields.baseUrl) {
			await context.secureStore.deleteSecret(keychainKey);
		}
		await updateSource(context.database, id, changes);
	} else {
		await insertSource(context.database, { id, ...changes });
	}
	await context.secureStore.setSecret(keychainKey, secret);
	closeSourceClient(context, id);
	startSync(context, id);
	return getSource(context.database, id);
}
