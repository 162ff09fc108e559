import { AppError } from "~/models/app-error";
import type { SmbCredentials, SmbLocation } from "~/services/smb-share";
import { trimAddress } from "./http-address";
import { decodePercentEncoding } from "./percent-encoding";

const DEFAULT_PORT = 445;
const MAX_PORT = 65_535;
/** Also matches the common typing errors `smb:/host`, `smb:\\host` and `smb//host`. */
const SMB_SCHEME_PATTERN = /^(smb|cifs)(:[/\\]+|\/\/)/i;
/** Another URL scheme, or a drive letter. */
const OTHER_SCHEME_PATTERN = /^[a-z][a-z\d+]*:[/\\]/i;
const HOST_AND_PORT_PATTERN = /^(?:\[([\da-f:.]+)\]|(\w[\w.-]*))(?::(\d+))?$/i;
const BARE_IPV6_PATTERN = /^[\da-f]*(:[\da-f]*){2,}$/i;

type SmbAccount = Pick<SmbCredentials, "username" | "domain">;

export interface SmbAddress {
	/** `shareName` is empty if the address names no share. */
	location: SmbLocation;
	/** From `username:password@`; empty if absent. */
	username: string;
	password: string;
}

/**
 * Reads `host`, `host:port`, `\\host\share\directory` or `smb://host/share/directory`.
 * `defaultSharePath` supplies the share and the directory if `text` has no path.
 */
export function parseSmbAddress(text: string, defaultSharePath = ""): SmbAddress {
	const address = trimAddress(text);
	const isUrl = SMB_SCHEME_PATTERN.test(address);
	if (!isUrl && OTHER_SCHEME_PATTERN.test(address)) {
		throw new AppError("not_smb_address", "The address has a scheme other than smb or cifs");
	}
	// In a UNC path, "%20" is literal.
	const decodeText = (part: string): string => (isUrl ? decodePercentEncoding(part) : part);
	const [authority = "", ...segments] = splitSegments(address.replace(SMB_SCHEME_PATTERN, ""));
	const [shareName = "", ...directoryNames] =
		segments.length > 0 ? segments.map(decodeText) : splitSegments(defaultSharePath);
	const [, username = "", password = "", server = ""] =
		/^(?:([^:]*)(?::(.*))?@)?(.*)$/.exec(authority) ?? [];
	return {
		location: { ...parseServer(server), shareName, directory: directoryNames.join("/") },
		username: decodeText(username),
		password: decodeText(password),
	};
}

/** Returns `host`, or `host:port` unless the port is 445. */
export function formatSmbServer({ host, port }: SmbLocation): string {
	const urlHost = host.includes(":") ? `[${host}]` : host;
	return port === DEFAULT_PORT ? urlHost : `${urlHost}:${port}`;
}

export function formatSharePath({ shareName, directory }: SmbLocation): string {
	return directory === "" ? shareName : `${shareName}/${directory}`;
}

export function formatSmbUrl(location: SmbLocation): string {
	const segments = formatSharePath(location).split("/").map(encodeURIComponent);
	return `smb://${formatSmbServer(location)}/${segments.join("/")}`;
}

/** Splits `DOMAIN\user`, `DOMAIN/user` and a URL's `DOMAIN;user`. The server resolves `user@domain`. */
export function parseAccountName(accountName: string, defaultDomain = ""): SmbAccount {
	const [, domain = defaultDomain, username = accountName] =
		/^(.*?)[\\/;](.+)$/.exec(accountName) ?? [];
	// On Windows, ".\user" names a local account.
	return { username, domain: domain === "." ? "" : domain };
}

export function formatAccountName({ username, domain }: SmbAccount): string {
	return domain === "" ? username : `${domain}\\${username}`;
}

function splitSegments(path: string): string[] {
	return path.split(/[/\\]/).filter(Boolean);
}

function parseServer(server: string): Pick<SmbLocation, "host" | "port"> {
	const hostAndPort = BARE_IPV6_PATTERN.test(server) ? `[${server}]` : server;
	const [, ipv6Address, hostName, portText] = HOST_AND_PORT_PATTERN.exec(hostAndPort) ?? [];
	const host = ipv6Address ?? hostName;
	const port = Number(portText ?? DEFAULT_PORT);
	if (host === undefined || port < 1 || port > MAX_PORT) {
		throw new AppError("invalid_address", "The address has no valid host and port");
	}
	return { host, port };
}
