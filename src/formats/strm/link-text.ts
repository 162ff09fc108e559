/** One link in Kodi's form, `URL|Name=value&Name=value`: https://kodi.wiki/view/HTTP */
import { AppError } from "~/models/app-error";
import { createBasicAuthorization } from "~/services/http/http-request";
import { type HttpAddress, parseResourceAddress } from "../addresses/http-address";
import { decodePercentEncoding } from "../addresses/percent-encoding";

/** Settings of Kodi's own HTTP client, and headers that only the player may set. */
const IGNORED_OPTION_PATTERN =
	/^(auth|seekable|verifypeer|encoding|acceptencoding|noshout|failonerror|redirect-limit|connection-timeout|connection|content-length|host|range)$/i;
/** The name is a token of RFC 9110, section 5.6.2. */
const OPTION_PATTERN = /^([\w!#$%'*+.^`~-]+)\s*=(.*)$/s;

export interface LinkTarget extends Pick<HttpAddress, "url" | "fallbackUrl"> {
	/** The options, and `Authorization` for a URL with `username:password@`. */
	headers: Record<string, string>;
}

export function parseLinkText(text: string): LinkTarget {
	const [addressText = "", ...optionParts] = text.split("|");
	const { url, fallbackUrl, username, password } = parseResourceAddress(addressText);
	const options = optionParts
		.join("|")
		.split("&")
		.map((option) => option.trim());
	const headers = Object.fromEntries(
		options
			.filter((option) => option !== "")
			.map(parseOption)
			.filter(([name]) => !IGNORED_OPTION_PATTERN.test(name)),
	);
	if (username || password) {
		headers.Authorization = createBasicAuthorization(username, password);
	}
	return { url, fallbackUrl, headers };
}

function parseOption(option: string, index: number): [name: string, value: string] {
	const [, name, encodedValue = ""] = OPTION_PATTERN.exec(option) ?? [];
	const value = decodePercentEncoding(encodedValue.trim());
	if (name === undefined || /[\r\n]/.test(value)) {
		throw new AppError("invalid_link_header", `The option at index=${index} is not an HTTP header`);
	}
	// OkHttp rejects a header value that is not printable ASCII.
	return [name, value.replace(/[^ -~]+/g, encodeURIComponent)];
}
