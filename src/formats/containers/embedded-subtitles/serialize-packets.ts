import { decodeString } from "../container-string";
import { convertTextSampleToMarkup, parseWebVttSample } from "../mp4/text-sample";
import type { PacketSource, SubtitlePacket } from "../subtitle-packet";
import { serializeAss } from "./serialize-ass";
import { serializeSup } from "./serialize-sup";
import { decodePackets, mergeSplitCues, serializeSrt, serializeWebVtt } from "./timed-text";

/** The content that a sidecar file of the same subtitles would have. */
export type SubtitleFile =
	{ format: "srt" | "webvtt" | "ass"; text: string } | { format: "pgs"; bytes: Uint8Array };

export function serializePackets(source: PacketSource, packets: SubtitlePacket[]): SubtitleFile {
	switch (source.format) {
		case "pgs":
			return { format: "pgs", bytes: serializeSup(packets) };
		case "ass":
			return {
				format: "ass",
				text: serializeAss(decodeString(source.codecPrivate), decodePackets(packets, decodeString)),
			};
		case "srt":
			return { format: "srt", text: serializeSrt(decodePackets(packets, decodeString)) };
		case "matroska-vtt":
			return { format: "webvtt", text: serializeWebVtt(decodePackets(packets, decodeString)) };
		case "webm-vtt":
			return { format: "webvtt", text: serializeWebVtt(decodePackets(packets, decodeWebmCue)) };
		case "tx3g":
			return {
				format: "webvtt",
				text: serializeWebVtt(decodePackets(packets, convertTextSampleToMarkup)),
			};
		case "wvtt":
			return {
				format: "webvtt",
				text: serializeWebVtt(mergeSplitCues(decodePackets(packets, parseWebVttSample))),
			};
	}
}

/** A line for the identifier and a line for the settings precede the text of a WebM cue. */
function decodeWebmCue(data: Uint8Array): string {
	return decodeString(data).split("\n").slice(2).join("\n");
}
