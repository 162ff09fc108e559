import { AppError, getErrorCode } from "~/models/app-error";
import type { Source } from "~/models/source";
import {
	type Authentication,
	authenticateByName,
	verifyToken,
} from "~/sources/media-server/auth/authenticate";
import { ServerApi } from "~/sources/media-server/server-api";
import type { AppContext } from "../app-context";
import { prepareSignIn, type SignInRequest } from "./media-server-sign-in";
import { getReusableSecret } from "./saved-secrets";

export interface PasswordSignInRequest extends SignInRequest {
	username: string;
	/** An account may have none. In an edit, a blank password keeps the saved token. */
	password: string;
}

/** Signs in to the Jellyfin or Emby server at `request.address`, and saves it as a source. */
export async function connectMediaServer(
	context: AppContext,
	request: PasswordSignInRequest,
): Promise<Source> {
	const { api, saveAuthentication } = await prepareSignIn(context, request);
	const authentication =
		(await verifySavedAuthentication(context, api, request)) ??
		(await authenticateByPassword(api, request));
	return saveAuthentication(authentication);
}

async function authenticateByPassword(
	api: ServerApi,
	request: PasswordSignInRequest,
): Promise<Authentication> {
	try {
		return await authenticateByName(api, request, request.signal);
	} catch (error) {
		const { source, password } = request;
		const hasNewAddress = source !== undefined && source.baseUrl !== api.connection.baseUrl;
		if (getErrorCode(error) === "auth_failed" && hasNewAddress && password === "") {
			throw new AppError("password_required", `Source id=${source.id} has no token for baseUrl`);
		}
		throw error;
	}
}

/** Returns null unless `request` keeps the origin and the account of a signed-in source. */
async function verifySavedAuthentication(
	context: AppContext,
	{ connection }: ServerApi,
	{ source, username, password, signal }: PasswordSignInRequest,
): Promise<Authentication | null> {
	if (
		!source?.serverUserId ||
		source.status === "auth_failed" ||
		source.username !== username ||
		password !== ""
	) {
		return null;
	}
	const accessToken = await getReusableSecret(context, source, connection.baseUrl);
	if (accessToken === null) {
		return null;
	}
	const account = { userId: source.serverUserId, accessToken };
	await verifyToken(new ServerApi(context, { ...connection, account }), signal);
	return { ...account, username };
}
