import { z } from "zod";
import { AppError, getErrorCode } from "~/models/app-error";
import type { ApiRequest, ServerApi } from "../server-api";

const authenticationSchema = z.object({
	AccessToken: z.string().min(1),
	User: z.object({ Id: z.string(), Name: z.string() }),
});

export interface Authentication {
	accessToken: string;
	userId: string;
	username: string;
}

/** Never retry a rejected password automatically: Jellyfin can disable the account. */
export function authenticateByName(
	api: ServerApi,
	{ username, password }: { username: string; password: string },
	signal?: AbortSignal,
): Promise<Authentication> {
	const body = { Username: username, Pw: password };
	return requestAuthentication(api, { route: "/Users/AuthenticateByName", body, signal });
}

export async function requestAuthentication(
	api: ServerApi,
	request: ApiRequest,
): Promise<Authentication> {
	try {
		const { AccessToken, User } = await api.requestJson(
			{ ...request, method: "POST" },
			authenticationSchema,
		);
		return { accessToken: AccessToken, userId: User.Id, username: User.Name };
	} catch (error) {
		if (getErrorCode(error) === "forbidden") {
			throw new AppError("sign_in_blocked", "The user's policy refuses the sign-in", {
				cause: error,
			});
		}
		throw error;
	}
}

/** Fails unless the server accepts the token. Emby has no `/Users/Me`. */
export async function verifyToken(api: ServerApi, signal?: AbortSignal): Promise<void> {
	await api.requestJson({ route: "/Users/{userId}", signal }, z.object({ Id: z.string() }));
}

export async function revokeToken(api: ServerApi): Promise<void> {
	await api.sendRequest({ method: "POST", route: "/Sessions/Logout" });
}
