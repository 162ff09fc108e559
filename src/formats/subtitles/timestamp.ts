const TIMESTAMP = /^\s*(?:(\d{1,6}):)?(\d{1,4}):(\d{1,2})(?:[.,:](\d+))?\s*$/;

/** Parses `[hours:]minutes:seconds[.fraction]`; returns NaN for any other `text`. */
export function parseTimestampMs(text: string): number {
	const match = TIMESTAMP.exec(text);
	if (!match) {
		return Number.NaN;
	}
	const wholeSeconds = Number(match[1] ?? 0) * 3600 + Number(match[2]) * 60 + Number(match[3]);
	const fraction = match[4] ?? "0";
	return wholeSeconds * 1000 + Math.round(Number(fraction) * 10 ** (3 - fraction.length));
}
