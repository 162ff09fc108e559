import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isThisYear } from "date-fns/isThisYear";
import { t } from "i18next";

function padToTwoDigits(value: number): string {
	return String(value).padStart(2, "0");
}

/** Formats a position as `4:05` or `1:02:03`. */
export function formatTimecode(timeSec: number): string {
	const totalSeconds = Math.max(0, Math.floor(timeSec));
	const hours = Math.floor(totalSeconds / 3600);
	const minutes = Math.floor(totalSeconds / 60) % 60;
	const seconds = padToTwoDigits(totalSeconds % 60);
	return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats a length as `40 s`, `42 min` or `1h 05m`. */
export function formatDuration(durationSec: number): string {
	if (durationSec < 60) {
		return t("common.units.seconds", { seconds: Math.floor(durationSec) });
	}
	const minutes = Math.round(durationSec / 60);
	if (minutes < 60) {
		return t("common.units.minutes", { minutes });
	}
	return t("common.units.hoursAndMinutes", {
		hours: Math.floor(minutes / 60),
		minutes: padToTwoDigits(minutes % 60),
	});
}

/** Formats a date as `28 Aug`, with the year unless it is the current one. */
export function formatShortDate(date: Date): string {
	return format(date, isThisYear(date) ? "d MMM" : "d MMM yyyy");
}

export function formatTimeAgo(date: Date, nowMs = Date.now()): string {
	if (differenceInMinutes(nowMs, date) < 1) {
		return t("sources.justNow");
	}
	return formatDistanceStrict(date, nowMs, { addSuffix: true });
}

/** Joins the non-empty `parts` of a caption with bullets. */
export function joinCaptionParts(...parts: (string | number | null | undefined | false)[]): string {
	return parts.filter(Boolean).join(" • ");
}
