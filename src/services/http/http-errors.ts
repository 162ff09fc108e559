import { AppError, type ErrorCode } from "~/models/app-error";
import { describeRequest, type HttpRequest } from "./http-request";

const STATUS_ERROR_CODES: Record<number, ErrorCode> = {
	401: "auth_failed",
	403: "forbidden",
	404: "not_found",
	410: "not_found",
	// A reverse proxy answers with these for a server that is off or does not respond.
	502: "unreachable",
	504: "timeout",
};

/** expo/fetch has no error codes: it passes on the text of the NSError or the Java exception. */
const CERTIFICATE_ERROR_PATTERN = /certificate|CertPath|SSLPeerUnverified|Chain validation failed/i;
/** The text is localised on iOS, so the Expo patches append the code. See NSURLError.h. */
const IOS_CERTIFICATE_CODE_PATTERN = /NSURLErrorDomain -120[1-6]\b/;

export function createStatusError(request: HttpRequest, status: number): AppError {
	const code = STATUS_ERROR_CODES[status] ?? (status >= 500 ? "server_error" : "invalid_response");
	return new AppError(code, `${describeRequest(request)} returned status=${status}`);
}

/** Classifies an `error` of `fetch`. It is not kept as the cause, because it can quote the URL. */
export function createTransportError(request: HttpRequest, error: unknown): AppError {
	return isCertificateError(error)
		? new AppError("certificate_invalid", `${describeRequest(request)} failed TLS verification`)
		: new AppError("unreachable", `${describeRequest(request)} failed in transport`);
}

function isCertificateError(error: unknown): boolean {
	return (
		error instanceof Error &&
		(CERTIFICATE_ERROR_PATTERN.test(error.message) ||
			IOS_CERTIFICATE_CODE_PATTERN.test(error.message) ||
			isCertificateError(error.cause))
	);
}
