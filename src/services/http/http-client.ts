import { AppError } from "~/models/app-error";
import { startForegroundTimer, type TimerStarter } from "../timer";
import { createStatusError, createTransportError } from "./http-errors";
import { describeRequest, type HttpRequest } from "./http-request";
import type { HttpResponse } from "./http-response";
import { readBody } from "./read-body";
import { getRedirectRequest } from "./redirects";

/** Applies to the response headers and to each gap in the body, so a long transfer can finish. */
const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_REDIRECT_COUNT = 10;

interface FetchOptions extends Pick<HttpRequest, "method" | "headers" | "body" | "signal"> {
	credentials: "omit";
	redirect: "manual";
}

export type Fetch = (
	url: string,
	options: FetchOptions,
) => Promise<Pick<Response, "ok" | "status" | "headers" | "body">>;

export interface HttpClient {
	/** Follows redirects and reads the body. Every failure but cancellation is an `AppError`. */
	sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

/** Creates the app's one caller of `fetch`. */
export function createHttpClient(fetch: Fetch, startTimer = startForegroundTimer): HttpClient {
	return {
		async sendRequest(request) {
			request.signal?.throwIfAborted();
			const timeout = startIdleTimeout(request, startTimer);
			try {
				return await fetchResponse(fetch, { ...request, signal: timeout.signal }, timeout.restart);
			} catch (error) {
				timeout.signal.throwIfAborted();
				throw error instanceof AppError ? error : createTransportError(request, error);
			} finally {
				timeout.dispose();
			}
		},
	};
}

async function fetchResponse(
	fetch: Fetch,
	firstRequest: HttpRequest,
	onActivity: () => void,
): Promise<HttpResponse> {
	let request = firstRequest;
	for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
		const { url, method, headers, body, signal } = request;
		const response = await fetch(url, {
			method,
			headers,
			body,
			signal,
			credentials: "omit",
			redirect: "manual",
		});
		onActivity();
		if (response.ok || request.acceptedStatuses?.includes(response.status)) {
			const responseBody = await readBody(response.body, request, onActivity);
			return { url, status: response.status, headers: response.headers, body: responseBody };
		}
		const redirectRequest = getRedirectRequest(request, response);
		if (!redirectRequest) {
			throw createStatusError(request, response.status);
		}
		request = redirectRequest;
	}
	throw new AppError(
		"invalid_response",
		`${describeRequest(firstRequest)} exceeded ${MAX_REDIRECT_COUNT} redirects`,
	);
}

interface IdleTimeout {
	/** Aborts on timeout, and when the request's own signal aborts. */
	signal: AbortSignal;
	restart(): void;
	/** Also aborts `signal`, which closes the connection of any unread response body. */
	dispose(): void;
}

function startIdleTimeout(request: HttpRequest, startTimer: TimerStarter): IdleTimeout {
	const { timeoutMs = DEFAULT_TIMEOUT_MS } = request;
	const controller = new AbortController();
	const forwardAbort = (): void => controller.abort(request.signal?.reason);
	const abortWithTimeout = (): void =>
		controller.abort(
			new AppError("timeout", `${describeRequest(request)} exceeded timeoutMs=${timeoutMs}`),
		);
	let timer = startTimer(abortWithTimeout, timeoutMs);
	request.signal?.addEventListener("abort", forwardAbort);

	return {
		signal: controller.signal,
		restart() {
			timer.cancel();
			timer = startTimer(abortWithTimeout, timeoutMs);
		},
		dispose() {
			timer.cancel();
			request.signal?.removeEventListener("abort", forwardAbort);
			controller.abort();
		},
	};
}
