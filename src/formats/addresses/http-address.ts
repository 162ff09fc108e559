import { AppError } from "~/models/app-error";
import { isVideoFileName } from "../file-names/file-name";
import { isLocalHost } from "./local-host";
import { decodePercentEncoding, encodeIllegalCharacters } from "./percent-encoding";

/** Also matches the common typing errors `http:/host` and `http//host`. */
const HTTP_SCHEME_PATTERN = /^(https?)(?::[/\\]+|\/\/)/i;
/** `name:` is a host when a port follows, and a username when `password@` follows. */
const OTHER_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\/|^[a-z]+:(?!\d|$|[^/]*@)/i;
const FILE_PATH_PATTERN = /^([/\\~.]|[a-z]:[/\\])/i;
/** Zero-width and direction marks, which messaging apps add to copied text. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ENCLOSING_QUOTES_PATTERN = /^["'<“](.*)["'>”]$/;
const WEB_CLIENT_PATH_PATTERN = /\/web(\/index\.html.*|\/?#.*)$/i;

export interface HttpAddress {
	/** Without credentials. The scheme is HTTPS unless one was typed. */
	url: string;
	/** `url` over HTTP. Null unless the host is local and no scheme was typed. */
	fallbackUrl: string | null;
	/** From `username:password@`; empty if absent. */
	username: string;
	password: string;
}

/** Reads a server's address as people type or paste it. The URLs have no query or trailing slash. */
export function parseHttpAddress(text: string): HttpAddress {
	return parseAddress(text, ({ pathname, hash }) =>
		`${pathname}${hash}`.replace(WEB_CLIENT_PATH_PATTERN, "").replace(/\/*(#.*)?$/, ""),
	);
}

/** Reads the address of one resource, keeping its path and query. */
export function parseResourceAddress(text: string): HttpAddress {
	return parseAddress(text, ({ pathname, search, hash }) => {
		// In `/Season #1/Pilot.mkv`, the `#` starts no fragment.
		const isHashInPath = search === "" && isVideoFileName(hash) && !isVideoFileName(pathname);
		return `${pathname}${isHashInPath ? hash : search}`;
	});
}

/** Returns the last path segment of `url`, or null unless that has a video's extension. */
export function getVideoFileName(url: string): string | null {
	const fileName = getLastPathSegment(url);
	return isVideoFileName(fileName) ? fileName : null;
}

export function getLastPathSegment(url: string): string {
	const { pathname } = new URL(url);
	return decodePercentEncoding(pathname.slice(pathname.lastIndexOf("/") + 1));
}

export function hasHttpScheme(text: string): boolean {
	return HTTP_SCHEME_PATTERN.test(trimAddress(text));
}

export function trimAddress(text: string): string {
	return text
		.replace(INVISIBLE_CHARACTER_PATTERN, "")
		.trim()
		.replace(ENCLOSING_QUOTES_PATTERN, "$1");
}

function parseAddress(text: string, getRequestTarget: (url: URL) => string): HttpAddress {
	const address = trimAddress(text);
	const typedScheme = HTTP_SCHEME_PATTERN.exec(address)?.[1];
	if (typedScheme === undefined) {
		rejectNonHttpAddress(address);
	}
	const remainder = address.replace(HTTP_SCHEME_PATTERN, "");
	const url = parseUrl(typedScheme ?? "https", remainder);
	const formatUrl = (parsedUrl: URL): string =>
		parsedUrl.origin + encodeIllegalCharacters(getRequestTarget(parsedUrl));
	const hasFallback = typedScheme === undefined && isLocalHost(url.hostname);

	return {
		url: formatUrl(url),
		fallbackUrl: hasFallback ? formatUrl(parseUrl("http", remainder)) : null,
		username: decodePercentEncoding(url.username),
		password: decodePercentEncoding(url.password),
	};
}

function rejectNonHttpAddress(address: string): void {
	if (address === "") {
		throw new AppError("address_required", "The address is empty");
	}
	if (FILE_PATH_PATTERN.test(address)) {
		throw new AppError("address_is_file_path", "The address is a file system path");
	}
	if (OTHER_SCHEME_PATTERN.test(address)) {
		throw new AppError("unsupported_scheme", "The address has a scheme other than http or https");
	}
}

function parseUrl(scheme: string, remainder: string): URL {
	try {
		return new URL(`${scheme}://${remainder}`);
	} catch {
		// The TypeError quotes its input, which can hold a password.
		throw new AppError("invalid_address", "The address has no valid host and port");
	}
}
