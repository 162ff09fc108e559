import {
	formatAccountName,
	formatSharePath,
	formatSmbUrl,
	parseAccountName,
	parseSmbAddress,
	type SmbAddress,
} from "~/formats/addresses/smb-address";
import { AppError, getErrorCode } from "~/models/app-error";
import type { Source } from "~/models/source";
import { GUEST_ACCESS, type SmbCredentials, type SmbLocation } from "~/services/smb-share";
import { splitTreePath } from "~/sources/file-based/tree-path";
import type { AppContext } from "../app-context";
import { saveSource } from "./save-source";
import { resolvePassword } from "./saved-secrets";

export interface SmbConnectionRequest {
	/** The source being edited. */
	source?: Source;
	/** As typed. A path in it replaces `sharePath`; credentials in it fill the blank fields. */
	address: string;
	/** The share's name, optionally followed by a directory. */
	sharePath: string;
	access: "account" | "guest";
	/** `user` or `DOMAIN\user`. */
	username: string;
	password: string;
	domain: string;
	/** Blank names the source after its directory or share. */
	name: string;
	signal?: AbortSignal;
}

/** Tests the share and saves it as a source. A failed test changes nothing. */
export async function connectSmb(
	context: AppContext,
	request: SmbConnectionRequest,
): Promise<Source> {
	const address = parseSmbAddress(request.address, request.sharePath);
	const { location } = address;
	if (location.shareName === "") {
		throw new AppError("share_required", "Neither address nor sharePath names a share");
	}
	const credentials =
		request.access === "guest" ? GUEST_ACCESS : await resolveCredentials(context, request, address);
	await testShare(context, location, credentials, request.signal);

	return saveSource(context, {
		source: request.source,
		fields: {
			type: "smb",
			name: request.name || splitTreePath(formatSharePath(location)).name,
			baseUrl: formatSmbUrl(location),
			username: formatAccountName(credentials) || null,
		},
		secret: credentials.password,
	});
}

async function resolveCredentials(
	context: AppContext,
	request: SmbConnectionRequest,
	address: SmbAddress,
): Promise<SmbCredentials> {
	const { username, domain } = parseAccountName(
		request.username || address.username,
		request.domain,
	);
	if (username === "") {
		throw new AppError("username_required", "username is empty although access=account");
	}
	const password = await resolvePassword(context, request.source, {
		baseUrl: formatSmbUrl(address.location),
		username,
		password: request.password || address.password,
	});
	return { username, domain, password };
}

async function testShare(
	context: AppContext,
	location: SmbLocation,
	credentials: SmbCredentials,
	signal?: AbortSignal,
): Promise<void> {
	const share = await context.openSmbShare(location, credentials);
	try {
		await share.listDirectory("", signal);
	} catch (cause) {
		const code = getErrorCode(cause);
		if (code === "not_found") {
			throw new AppError("directory_not_found", `Share has no directory=${location.directory}`, {
				cause,
			});
		}
		if (credentials === GUEST_ACCESS && (code === "auth_failed" || code === "forbidden")) {
			throw new AppError("guest_refused", `Guest access failed with code=${code}`, { cause });
		}
		throw cause;
	} finally {
		share.close();
	}
}
