import { AppError, type ErrorCode } from "~/models/app-error";
import type { SmbResponse } from "./header";

/** NTSTATUS values (MS-ERREF 2.3.1). */
export const Status = {
	SUCCESS: 0x00000000,
	PENDING: 0x00000103,
	NO_MORE_FILES: 0x80000006,
	STOPPED_ON_SYMLINK: 0x8000002d,
	NO_SUCH_FILE: 0xc000000f,
	END_OF_FILE: 0xc0000011,
	MORE_PROCESSING_REQUIRED: 0xc0000016,
	ACCESS_DENIED: 0xc0000022,
	OBJECT_NAME_INVALID: 0xc0000033,
	OBJECT_NAME_NOT_FOUND: 0xc0000034,
	OBJECT_PATH_NOT_FOUND: 0xc000003a,
	OBJECT_PATH_SYNTAX_BAD: 0xc000003b,
	SHARING_VIOLATION: 0xc0000043,
	FILE_LOCK_CONFLICT: 0xc0000054,
	DELETE_PENDING: 0xc0000056,
	NO_SUCH_USER: 0xc0000064,
	WRONG_PASSWORD: 0xc000006a,
	LOGON_FAILURE: 0xc000006d,
	ACCOUNT_RESTRICTION: 0xc000006e,
	INVALID_LOGON_HOURS: 0xc000006f,
	PASSWORD_EXPIRED: 0xc0000071,
	ACCOUNT_DISABLED: 0xc0000072,
	FILE_IS_A_DIRECTORY: 0xc00000ba,
	NOT_SUPPORTED: 0xc00000bb,
	NETWORK_NAME_DELETED: 0xc00000c9,
	BAD_NETWORK_NAME: 0xc00000cc,
	NOT_A_DIRECTORY: 0xc0000103,
	LOGON_TYPE_NOT_GRANTED: 0xc000015b,
	ACCOUNT_EXPIRED: 0xc0000193,
	USER_SESSION_DELETED: 0xc0000203,
	PASSWORD_MUST_CHANGE: 0xc0000224,
	ACCOUNT_LOCKED_OUT: 0xc0000234,
	PATH_NOT_COVERED: 0xc0000257,
	NETWORK_SESSION_EXPIRED: 0xc000035c,
} as const;

const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
	[Status.ACCESS_DENIED]: "forbidden",
	[Status.BAD_NETWORK_NAME]: "share_not_found",

	[Status.ACCOUNT_DISABLED]: "auth_failed",
	[Status.ACCOUNT_EXPIRED]: "auth_failed",
	[Status.ACCOUNT_LOCKED_OUT]: "auth_failed",
	[Status.ACCOUNT_RESTRICTION]: "auth_failed",
	[Status.INVALID_LOGON_HOURS]: "auth_failed",
	[Status.LOGON_FAILURE]: "auth_failed",
	[Status.LOGON_TYPE_NOT_GRANTED]: "auth_failed",
	[Status.NO_SUCH_USER]: "auth_failed",
	[Status.PASSWORD_EXPIRED]: "auth_failed",
	[Status.PASSWORD_MUST_CHANGE]: "auth_failed",
	[Status.WRONG_PASSWORD]: "auth_failed",

	[Status.DELETE_PENDING]: "not_found",
	[Status.FILE_IS_A_DIRECTORY]: "not_found",
	[Status.NO_SUCH_FILE]: "not_found",
	[Status.NOT_A_DIRECTORY]: "not_found",
	[Status.OBJECT_NAME_INVALID]: "not_found",
	[Status.OBJECT_NAME_NOT_FOUND]: "not_found",
	[Status.OBJECT_PATH_NOT_FOUND]: "not_found",
	[Status.OBJECT_PATH_SYNTAX_BAD]: "not_found",
	[Status.PATH_NOT_COVERED]: "not_found",
	[Status.STOPPED_ON_SYMLINK]: "not_found",

	[Status.FILE_LOCK_CONFLICT]: "unreadable_file",
	[Status.SHARING_VIOLATION]: "unreadable_file",
};

/** True if the server has discarded the session or the tree connect, so the client must reconnect. */
export function isSessionLost(status: number): boolean {
	return (
		status === Status.NETWORK_NAME_DELETED ||
		status === Status.NETWORK_SESSION_EXPIRED ||
		status === Status.USER_SESSION_DELETED
	);
}

export function assertStatus(
	{ command, status }: SmbResponse,
	expectedStatus: number = Status.SUCCESS,
): void {
	if (status !== expectedStatus) {
		throw new AppError(
			ERROR_CODE_BY_STATUS[status] ?? "invalid_response",
			`SMB command=${command} returned status=0x${status.toString(16)}`,
		);
	}
}
