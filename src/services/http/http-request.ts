import { toBase64 } from "@exodus/bytes/base64.js";

export interface HttpRequest {
	url: string;
	/** Defaults to GET. */
	method?: "GET" | "POST" | "DELETE" | "PROPFIND";
	headers?: Record<string, string>;
	body?: string;
	/** Aborting rejects the request with the signal's reason. */
	signal?: AbortSignal;
	/** The longest wait for the response headers, and for each part of the body. Defaults to 15 s. */
	timeoutMs?: number;
	/** A longer response body fails with `too_large`. Defaults to 64 MiB. */
	maxBodyBytes?: number;
	/** Returns the first `maxBodyBytes` of a longer body instead of failing. */
	allowsTruncation?: boolean;
	/** Statuses other than 2xx that return a response instead of failing. */
	acceptedStatuses?: readonly number[];
}

/** Names `request` in error messages. The path and query are omitted: either can hold a secret. */
export function describeRequest({ method = "GET", url }: HttpRequest): string {
	return `${method} ${new URL(url).origin}`;
}

/** Returns the `Authorization` value of RFC 7617, with the credentials encoded as UTF-8. */
export function createBasicAuthorization(username: string, password: string): string {
	return `Basic ${toBase64(new TextEncoder().encode(`${username}:${password}`))}`;
}
