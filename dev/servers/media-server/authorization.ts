import { randomBytes } from "node:crypto";
import type { Context, MiddlewareHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import { getQueryValue } from "./request-values";
import { type MediaServerState, SERVER_ID, USER_ID } from "./server-state";

/** Rejects a request without a valid token. Jellyfin 12 ignores the legacy ways to send one. */
export function requireToken(state: MediaServerState): MiddlewareHandler {
	return async (context, next) => {
		if (!state.deviceIdByToken.has(getToken(state, context))) {
			throw new HTTPException(401);
		}
		await next();
	};
}

export function getToken(state: MediaServerState, context: Context): string {
	const currentToken = parseAuthorization(context).Token ?? getQueryValue(context, "ApiKey");
	const legacyToken = context.req.header("X-Emby-Token") ?? getQueryValue(context, "api_key");
	if (!state.isJellyfin()) {
		return legacyToken ?? "";
	}
	return currentToken ?? (state.isJellyfin("12") ? undefined : legacyToken) ?? "";
}

/** Fails the request with 400 unless `Authorization` names the client and the device. */
export function requireDeviceId(context: Context): string {
	const { Client, Device, DeviceId, Version } = parseAuthorization(context);
	if (!Client || !Device || !DeviceId || !Version) {
		throw new HTTPException(400);
	}
	return DeviceId;
}

/** Responds with a new token, and revokes the device's earlier one. */
export function respondWithToken(state: MediaServerState, context: Context): Response {
	const deviceId = requireDeviceId(context);
	if (!state.policy.canSignIn) {
		throw new HTTPException(403);
	}
	for (const [token, tokenDeviceId] of state.deviceIdByToken) {
		if (tokenDeviceId === deviceId) {
			state.deviceIdByToken.delete(token);
		}
	}
	const token = randomBytes(16).toString("hex");
	state.deviceIdByToken.set(token, deviceId);
	return context.json({ AccessToken: token, ServerId: SERVER_ID, User: createUserDto(state) });
}

export function createUserDto(state: MediaServerState): object {
	return { Id: USER_ID, Name: state.login.username, ServerId: SERVER_ID };
}

function parseAuthorization(context: Context): Record<string, string | undefined> {
	const header = context.req.header("Authorization") ?? "";
	const fields = header.startsWith("MediaBrowser ") ? [...header.matchAll(/(\w+)="([^"]*)"/g)] : [];
	return Object.fromEntries(
		fields.map(([, name, value = ""]) => [name, decodeURIComponent(value)]),
	);
}
