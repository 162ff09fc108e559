import { DAY, MONTH, YEAR } from "./release-name";

const DATE = `${YEAR}[ .-]?${MONTH}[ .-]?${DAY}`;

const CAMERA_NAME_PATTERNS = [
	// IMG 0042, VID-20240102-WA0001, DJI 0001, GX010042, C0012
	String.raw`(?:img|vid|video|mov|mvi|pxl|dji|dsc[fn]?|gopr|g[hpx]|mah|pict|wp|sam|c|p)[ -]?e?\d{4}(?![ .]\(?${YEAR}\b|.*\b(?:blu-?ray|web-?(?:dl|rip))\b)`,
	// 2024-01-31 15.30.12, 20240131 Zoo, 31.01.2024
	DATE,
	String.raw`\d\d?[.-]\d\d?[.-]${YEAR}(?![.-]\w)`,
	// An AVCHD clip number or a Unix time
	String.raw`\d{5,}$`,
	// A UUID or a hash
	String.raw`(?:trim\.)?[\da-f]{8}-?[\da-f]{4}-?[\da-f]{4}`,
	`(?:screen[ -]?(?:record(?:ing|er)?|cast)|rpreplay|whatsapp video|signal|snapchat|inshot|vlc-record)[ .-]+(?:from |final)?\\d`,
];
/** A recorder can put a date before `S01E02`, which then takes precedence. */
const CAMERA_NAME = new RegExp(
	String.raw`^(?:${CAMERA_NAME_PATTERNS.join("|")})(?!.*\bs\d+e\d)`,
	"i",
);

/** Whether a camera, screen recorder or messenger generated the normalized `name`. */
export function isCameraName(name: string): boolean {
	return CAMERA_NAME.test(name);
}
