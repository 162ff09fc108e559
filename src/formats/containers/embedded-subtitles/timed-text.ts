import type { SubtitlePacket, TimeRange } from "../subtitle-packet";

/** Limits a packet that has no duration. */
const DEFAULT_DURATION_MS = 5000;
const MS_PER_HOUR = 3_600_000;

export interface TimedText extends TimeRange {
	text: string;
}

/** `decodeData` returns the text of one packet, or one text per cue that the packet holds. */
export function decodePackets(
	packets: SubtitlePacket[],
	decodeData: (data: Uint8Array) => string | string[],
): TimedText[] {
	return packets.flatMap(({ startMs, endMs, data }, index) => {
		const nextStartMs = packets[index + 1]?.startMs ?? Number.POSITIVE_INFINITY;
		const range = { startMs, endMs: endMs ?? Math.min(nextStartMs, startMs + DEFAULT_DURATION_MS) };
		return [decodeData(data)]
			.flat()
			.filter((text) => text !== "")
			.map((text) => ({ ...range, text }));
	});
}

/** MP4 samples cannot overlap, so a muxer repeats a cue in each sample that it spans. */
export function mergeSplitCues(cues: TimedText[]): TimedText[] {
	const mergedCues: TimedText[] = [];
	const lastCuesByText = new Map<string, TimedText>();
	for (const cue of cues) {
		const lastCue = lastCuesByText.get(cue.text);
		if (lastCue?.endMs === cue.startMs) {
			lastCue.endMs = cue.endMs;
		} else {
			const mergedCue = { ...cue };
			mergedCues.push(mergedCue);
			lastCuesByText.set(cue.text, mergedCue);
		}
	}
	return mergedCues;
}

/** Formats `timeMs` as `HH:MM:SS.mmm`. A negative time becomes 0. */
export function formatTimestamp(timeMs: number): string {
	const roundedMs = Math.max(0, Math.round(timeMs));
	const hours = String(Math.floor(roundedMs / MS_PER_HOUR)).padStart(2, "0");
	const withinHour = new Date(roundedMs % MS_PER_HOUR)
		.toISOString()
		.slice("YYYY-MM-DDTHH:".length, -1);
	return `${hours}:${withinHour}`;
}

export function serializeSrt(cues: TimedText[]): string {
	return cues
		.map((cue, index) => `${index + 1}\n${formatTiming(cue).replaceAll(".", ",")}\n${cue.text}\n\n`)
		.join("");
}

export function serializeWebVtt(cues: TimedText[]): string {
	return `WEBVTT\n\n${cues.map((cue) => `${formatTiming(cue)}\n${cue.text}\n\n`).join("")}`;
}

function formatTiming({ startMs, endMs }: TimeRange): string {
	return `${formatTimestamp(startMs)} --> ${formatTimestamp(endMs)}`;
}
