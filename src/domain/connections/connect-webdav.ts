import { getLastPathSegment, parseHttpAddress } from "~/formats/addresses/http-address";
import type { Source } from "~/models/source";
import { locateWebDavShare, testWebDavShare } from "~/sources/webdav/webdav-connection";
import type { AppContext } from "../app-context";
import { saveSource } from "./save-source";
import { resolvePassword } from "./saved-secrets";

const GENERIC_DIRECTORY_PATTERN = /^(web|seaf)?dav$|^$/i;

export interface WebDavConnectionRequest {
	/** The source being edited. */
	source?: Source;
	/** As typed. Credentials in it apply where `username` or `password` is blank. */
	address: string;
	username: string;
	password: string;
	/** Blank names the source after its directory or host. */
	name: string;
	signal?: AbortSignal;
}

/** Tests the share and saves it as a source. A failed test changes nothing. */
export async function connectWebDav(
	context: AppContext,
	request: WebDavConnectionRequest,
): Promise<Source> {
	const { source, signal } = request;
	const address = parseHttpAddress(request.address);
	const baseUrl = await locateWebDavShare(context.httpClient, address, signal);
	const username = request.username || address.username;
	const password = await resolvePassword(context, source, {
		baseUrl,
		username,
		password: request.password || address.password,
	});
	await testWebDavShare(context.httpClient, { baseUrl, username, password }, signal);

	const name = request.name || getDefaultName(baseUrl);
	return saveSource(context, {
		source,
		fields: { type: "webdav", name, baseUrl, username: username || null },
		secret: password,
	});
}

function getDefaultName(baseUrl: string): string {
	const directoryName = getLastPathSegment(baseUrl);
	return GENERIC_DIRECTORY_PATTERN.test(directoryName) ? new URL(baseUrl).hostname : directoryName;
}
