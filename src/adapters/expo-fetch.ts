import { fetch } from "expo/fetch";
import type { Fetch } from "~/services/http/http-client";

/**
 * expo/fetch ignores the `cache` option and uses the platform's disk cache, which would serve
 * stale files and store the tokens in a request's URL and, on iOS, its headers.
 */
export const fetchWithoutCache: Fetch = (url, options) =>
	fetch(url, {
		...options,
		headers: { ...options.headers, "Cache-Control": "no-cache, no-store" },
	});
