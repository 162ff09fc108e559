import { AppError } from "~/models/app-error";
import { assertSizeWithinLimit } from "~/models/size-limit";
import type { RangeReader } from "~/services/range-reader";
import type { StreamLocation } from "~/services/stream-location";
import { hasHttpScheme } from "../addresses/http-address";
import { decodeText } from "../text/decode-text";
import { parseLinkText } from "./link-text";

export const MAX_STRM_BYTES = 1024 * 1024;
const DRM_PROPERTY_PATTERN = /^#KODIPROP:\s*inputstream\.adaptive\.(license_|drm)/i;

/** Returns the target of a STRM file: its first line that is neither blank nor a comment. */
export async function readStrm(reader: RangeReader): Promise<Required<StreamLocation>> {
	assertSizeWithinLimit(reader.sizeBytes, MAX_STRM_BYTES);
	const text = decodeText(await reader.readRange(0, reader.sizeBytes));
	const lines = text.split(/[\r\n]+/).map((line) => line.trim());
	const linkLine = lines.find((line) => line !== "" && !line.startsWith("#"));
	if (linkLine === undefined) {
		throw new AppError("empty_strm", `The STRM file of sizeBytes=${reader.sizeBytes} has no link`);
	}
	if (lines.slice(0, lines.indexOf(linkLine)).some((line) => DRM_PROPERTY_PATTERN.test(line))) {
		throw new AppError("drm_protected", "The STRM file sets a DRM licence property");
	}

	const { url, headers } = parseLinkText(linkLine);
	// Unlike a typed address, a line such as `Movies/Film.mkv` is a relative path and not a host.
	if (!hasHttpScheme(linkLine)) {
		throw new AppError("unsupported_scheme", "The link in the STRM file has no scheme");
	}
	return { url, headers };
}
