import { AppError } from "~/models/app-error";
import { describeRequest, type HttpRequest } from "./http-request";

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const SEE_OTHER_STATUS = 303;

/** Any other header is treated as a credential. */
const CROSS_ORIGIN_HEADERS = ["accept", "content-type", "depth", "range", "referer", "user-agent"];

/** Returns the request that follows `response`, or null if `response` is not a redirect. */
export function getRedirectRequest(
	request: HttpRequest,
	response: Pick<Response, "status" | "headers">,
): HttpRequest | null {
	const location = response.headers.get("Location");
	if (!REDIRECT_STATUSES.includes(response.status) || location === null) {
		return null;
	}
	const target = new URL(location, request.url);
	// expo/fetch would also read a `file:` URL.
	if (target.protocol !== "http:" && target.protocol !== "https:") {
		throw new AppError(
			"invalid_response",
			`${describeRequest(request)} redirected to ${target.protocol}`,
		);
	}
	const redirected: HttpRequest =
		response.status === SEE_OTHER_STATUS
			? { ...request, url: target.href, method: "GET", body: undefined }
			: { ...request, url: target.href };
	return target.origin === new URL(request.url).origin ? redirected : removeCredentials(redirected);
}

function removeCredentials(request: HttpRequest): HttpRequest {
	// The body of a POST can be a password.
	if (request.method === "POST") {
		throw new AppError(
			"invalid_response",
			`${describeRequest(request)} is a cross-origin redirect`,
		);
	}
	const headers = Object.entries(request.headers ?? {}).filter(([name]) =>
		CROSS_ORIGIN_HEADERS.includes(name.toLowerCase()),
	);
	return { ...request, headers: Object.fromEntries(headers) };
}
