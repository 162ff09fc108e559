import {
	confirmSource,
	getSource,
	insertProvisionalSource,
	updateSource,
} from "~/database/source-repository";
import type { Source } from "~/models/source";
import type { AppContext } from "../app-context";
import { closeSourceClient } from "../sources/source-clients";
import { cancelSync, startSync } from "../sync/sync-source";

const ALTERNATE_KEY_SUFFIX = ".alternate";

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

/** Stores a remote source whose connection has been tested, and starts its sync. */
export async function saveSource(context: AppContext, request: SaveSourceRequest): Promise<Source> {
	const id = request.source?.id ?? request.id ?? context.createUuid();
	cancelSync(context, id);
	await (request.source ? replaceLogin(context, id, request) : addSource(context, id, request));
	closeSourceClient(context, id);
	startSync(context, id);
	return getSource(context.database, id);
}

/** Returns the other of a source's two keychain keys. */
export function getAlternateKeychainKey(keychainKey: string): string {
	return keychainKey.endsWith(ALTERNATE_KEY_SUFFIX)
		? keychainKey.slice(0, -ALTERNATE_KEY_SUFFIX.length)
		: keychainKey + ALTERNATE_KEY_SUFFIX;
}

function getInitialKeychainKey(sourceId: string): string {
	return `source.${sourceId}`;
}

/** Inserts the row first: the keychain cannot be listed, so an entry without a row would stay. */
async function addSource(
	{ database, secureStore }: AppContext,
	id: string,
	{ fields, secret }: SaveSourceRequest,
): Promise<void> {
	const keychainKey = getInitialKeychainKey(id);
	await insertProvisionalSource(database, { ...fields, id, keychainKey });
	await secureStore.setSecret(keychainKey, secret);
	await confirmSource(database, id);
}

/** Stores `secret` under the unused key, so that one statement changes the address and the secret. */
async function replaceLogin(
	{ database, secureStore }: AppContext,
	id: string,
	{ fields, secret }: SaveSourceRequest,
): Promise<void> {
	const previousKey = (await getSource(database, id)).keychainKey ?? getInitialKeychainKey(id);
	const keychainKey = getAlternateKeychainKey(previousKey);
	await secureStore.setSecret(keychainKey, secret);
	await updateSource(database, id, { ...fields, keychainKey, status: "ok" });
	await secureStore.deleteSecret(previousKey);
}
