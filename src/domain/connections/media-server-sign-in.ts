import { parseHttpAddress } from "~/formats/addresses/http-address";
import type { ServerType } from "~/models/server-type";
import type { Source } from "~/models/source";
import type { Authentication } from "~/sources/media-server/auth/authenticate";
import { identifyServer } from "~/sources/media-server/auth/identify-server";
import { ServerApi } from "~/sources/media-server/server-api";
import type { AppContext } from "../app-context";
import { saveSource } from "./save-source";

export interface SignInRequest {
	/** The source being edited. It keeps its items and history. */
	source?: Source;
	/** As typed. */
	address: string;
	/** Blank or absent names the source after the server. */
	name?: string;
	signal?: AbortSignal;
	/** Called before any credentials are sent, so also when the sign-in then fails. */
	onTypeDetected?(type: ServerType): void;
}

/** What signing in by password and by Quick Connect have in common. */
export interface SignIn {
	/** Not yet authenticated. */
	api: ServerApi;
	saveAuthentication(authentication: Authentication): Promise<Source>;
}

export async function prepareSignIn(context: AppContext, request: SignInRequest): Promise<SignIn> {
	const { source, signal } = request;
	const address = parseHttpAddress(request.address);
	const {
		type,
		baseUrl,
		name: serverName,
	} = await identifyServer(context.httpClient, address, signal);
	request.onTypeDetected?.(type);
	const id = source?.id ?? context.createUuid();
	const name = request.name || serverName;

	return {
		api: new ServerApi(context, { type, baseUrl, deviceId: id }),
		saveAuthentication: ({ accessToken, userId, username }) =>
			saveSource(context, {
				source,
				id,
				fields: { type, name, baseUrl, username, serverUserId: userId },
				secret: accessToken,
			}),
	};
}
