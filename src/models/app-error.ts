/** Each code has its user-facing text in `translations/en/errors.json`. */
export type ErrorCode =
	| "access_lost"
	| "address_is_file_path"
	| "address_required"
	| "auth_failed"
	| "certificate_invalid"
	| "digest_only"
	| "directory_not_found"
	| "download_forbidden"
	| "download_is_stream"
	| "download_missing"
	| "drm_protected"
	| "empty_file"
	| "empty_strm"
	| "folder_already_added"
	| "forbidden"
	| "guest_refused"
	| "invalid_address"
	| "invalid_font"
	| "invalid_link_header"
	| "invalid_response"
	| "link_is_web_page"
	| "link_not_found"
	| "link_refused"
	| "local_network_denied"
	| "no_subtitles"
	| "not_a_media_server"
	| "not_a_video"
	| "not_enough_space"
	| "not_found"
	| "not_smb"
	| "not_smb_address"
	| "not_strm"
	| "not_webdav"
	| "outdated_smb"
	| "password_required"
	| "playback_interrupted"
	| "quick_connect_expired"
	| "quick_connect_unavailable"
	| "range_unsupported"
	| "server_error"
	| "server_username_required"
	| "share_not_found"
	| "share_required"
	| "sign_in_blocked"
	| "timeout"
	| "too_large"
	| "unknown"
	| "unreachable"
	| "unreadable_file"
	| "unsupported_format"
	| "unsupported_scheme"
	| "username_required"
	| "wrong_credentials";

/** A failure with a known cause. `message` is for developers and is never shown. */
export class AppError extends Error {
	readonly code: ErrorCode;

	constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
		super(message, options);
		this.name = "AppError";
		this.code = code;
	}
}

/** Follows `cause`, because drizzle wraps the error of a statement. */
export function getErrorCode(error: unknown): ErrorCode {
	if (error instanceof AppError) {
		return error.code;
	}
	return error instanceof Error ? getErrorCode(error.cause) : "unknown";
}

/** Returns whether `error` may concern the whole source, and not only the requested item. */
export function isSourceFailure(error: unknown): boolean {
	const code = getErrorCode(error);
	return isConnectionFailure(error) || code === "auth_failed" || code === "access_lost";
}

/** Returns whether `error` means that the server gave no answer. */
export function isConnectionFailure(error: unknown): boolean {
	const code = getErrorCode(error);
	return code === "unreachable" || code === "timeout";
}

/** Returns whether a repeated request would fail with `error` again. */
export function isPermanentFailure(error: unknown): boolean {
	const code = getErrorCode(error);
	return code === "not_found" || code === "too_large";
}
