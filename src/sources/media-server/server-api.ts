import type { ZodType } from "zod";
import type { ServerType } from "~/models/server-type";
import type { AppServices } from "~/services/app-services";
import type { HttpRequest } from "~/services/http/http-request";
import { type HttpResponse, parseJsonResponse } from "~/services/http/http-response";
import type { StreamLocation } from "~/services/stream-location";
import { DIALECTS, type Dialect } from "./dialects";

const CLIENT_NAME = "Spoolight";

export type ServerServices = Pick<AppServices, "deviceInfo" | "httpClient">;

export type Query = Record<string, string | number | boolean | string[]>;

export interface ServerConnection {
	type: ServerType;
	/** The API root, without a trailing slash. */
	baseUrl: string;
	/** Signing in revokes the user's earlier token for the same `deviceId`. */
	deviceId: string;
	/** Absent before sign-in. */
	account?: { userId: string; accessToken: string };
}

export interface ApiRequest
	extends Pick<HttpRequest, "method" | "signal" | "maxBodyBytes" | "timeoutMs"> {
	/** Relative to `baseUrl`. It may contain `{userId}` and `{itemId}`. */
	route: string;
	itemId?: string | null;
	query?: Query;
	/** Sent as JSON. */
	body?: object;
}

/** Sends requests to one Jellyfin or Emby server. */
export class ServerApi {
	readonly dialect: Dialect;

	constructor(
		readonly services: ServerServices,
		readonly connection: ServerConnection,
	) {
		this.dialect = DIALECTS[connection.type];
	}

	sendRequest(request: ApiRequest): Promise<HttpResponse> {
		const { method, body, signal, maxBodyBytes, timeoutMs } = request;
		const { url, headers } = this.getLocation(request);
		return this.services.httpClient.sendRequest({
			url,
			method,
			headers: { ...headers, ...(body && { "Content-Type": "application/json" }) },
			body: body && JSON.stringify(body),
			signal,
			maxBodyBytes,
			timeoutMs,
		});
	}

	async requestJson<Output>(request: ApiRequest, schema: ZodType<Output>): Promise<Output> {
		return parseJsonResponse(await this.sendRequest(request), schema);
	}

	/** Authenticates by header. For `HttpClient` only, which drops headers on a cross-origin redirect. */
	getLocation(request: ApiRequest): StreamLocation {
		return {
			url: this.connection.baseUrl + this.formatPath(request),
			headers: this.createHeaders(),
		};
	}

	/** Returns the path and query of `request`, relative to `baseUrl`. */
	formatPath({ route, itemId, query = {} }: ApiRequest): string {
		const path = route
			.replace("{userId}", encodeURIComponent(this.connection.account?.userId ?? ""))
			.replace("{itemId}", encodeURIComponent(itemId ?? ""));
		return appendQuery(path, query);
	}

	/**
	 * Resolves `target`, a path or an absolute URL, for a native player. Players keep headers
	 * across redirects, so the token goes into the query, and only on the server's origin.
	 */
	resolveMediaUrl(target: string): string {
		const { baseUrl, account } = this.connection;
		const { tokenParameter } = this.dialect;
		// `new URL(target, baseUrl)` would drop a proxy's path prefix.
		const url = /^https?:/i.test(target) ? target : baseUrl + target.replace(/^\/?(emby\/)?/i, "/");
		const { origin, searchParams } = new URL(url);
		const needsToken = origin === new URL(baseUrl).origin && !searchParams.has(tokenParameter);
		return account && needsToken
			? appendQuery(url, { [tokenParameter]: account.accessToken })
			: url;
	}

	private createHeaders(): Record<string, string> {
		const { deviceId, account } = this.connection;
		const { modelName, appVersion } = this.services.deviceInfo;
		const { tokenHeader } = this.dialect;
		const fields = Object.entries({
			Client: CLIENT_NAME,
			Device: modelName,
			DeviceId: deviceId,
			Version: appVersion,
			...(account && { Token: account.accessToken }),
		}).map(([name, value]) => `${name}="${encodeURIComponent(value)}"`);
		return {
			Accept: "application/json, */*",
			Authorization: `MediaBrowser ${fields.join(", ")}`,
			...(account && tokenHeader && { [tokenHeader]: account.accessToken }),
		};
	}
}

export function appendQuery(url: string, query: Query): string {
	const parameters = Object.entries(query).map(
		([name, value]) => `${name}=${encodeURIComponent(String(value))}`,
	);
	if (parameters.length === 0) {
		return url;
	}
	return `${url}${url.includes("?") ? "&" : "?"}${parameters.join("&")}`;
}
