import { z } from "zod";
import { AppError, getErrorCode } from "~/models/app-error";
import type { ServerApi } from "../server-api";
import { type Authentication, requestAuthentication } from "./authenticate";

export interface QuickConnectRequest {
	/** The user enters it in a Jellyfin app that is already signed in. */
	code: string;
	secret: string;
}

export async function initiateQuickConnect(
	api: ServerApi,
	signal?: AbortSignal,
): Promise<QuickConnectRequest> {
	try {
		const { Code, Secret } = await api.requestJson(
			{ method: "POST", route: "/QuickConnect/Initiate", signal },
			z.object({ Code: z.string(), Secret: z.string() }),
		);
		return { code: Code, secret: Secret };
	} catch (error) {
		// Jellyfin answers 401 if the feature is off, and Emby answers 404.
		if (["auth_failed", "not_found"].includes(getErrorCode(error))) {
			throw new AppError("quick_connect_unavailable", "Quick Connect is disabled", {
				cause: error,
			});
		}
		throw error;
	}
}

/** Returns null while the request has not been approved. */
export async function authenticateByQuickConnect(
	api: ServerApi,
	{ secret }: QuickConnectRequest,
	signal?: AbortSignal,
): Promise<Authentication | null> {
	try {
		const { Authenticated } = await api.requestJson(
			{ route: "/QuickConnect/Connect", query: { Secret: secret }, signal },
			z.object({ Authenticated: z.boolean() }),
		);
		if (!Authenticated) {
			return null;
		}
		const route = "/Users/AuthenticateWithQuickConnect";
		return await requestAuthentication(api, { route, body: { Secret: secret }, signal });
	} catch (error) {
		if (getErrorCode(error) === "not_found") {
			throw new AppError("quick_connect_expired", "The server no longer knows the secret", {
				cause: error,
			});
		}
		throw error;
	}
}
