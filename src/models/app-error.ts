/** Each code has its user-facing text in `translations/en/errors.json`. */
export type ErrorCode =
	| "access_lost"
	| "auth_failed"
	| "empty_file"
	| "forbidden"
	| "invalid_font"
	| "no_subtitles"
	| "not_a_video"
	| "not_enough_space"
	| "not_found"
	| "timeout"
	| "too_large"
	| "unreachable"
	| "unreadable_file"
	| "unsupported_format";

/** A failure with a known cause. `message` is for developers and is never shown. */
export class AppError extends Error {
	readonly code: ErrorCode;

	constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
		super(message, options);
		this.name = "AppError";
		this.code = code;
	}
}

export function getErrorCode(error: unknown): ErrorCode | "unknown" {
	return error instanceof AppError ? error.code : "unknown";
}
