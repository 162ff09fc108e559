import { readFourCc } from "~/formats/binary";
import type { RangeReader } from "~/services/range-reader";
import type { ContainerTrack } from "../container-info";
import { type Box, findBox, iterateBoxes, readFields } from "./boxes";

const CODEC_NAMES: Record<string, string> = {
	"ac-3": "ac3",
	av01: "av1",
	avc1: "h264",
	avc3: "h264",
	dvh1: "hevc",
	dvhe: "hevc",
	"ec-3": "eac3",
	fLaC: "flac",
	hev1: "hevc",
	hvc1: "hevc",
	jpeg: "mjpeg",
	mp4a: "aac",
	mp4v: "mpeg4",
	Opus: "opus",
	vp09: "vp9",
};

/** Reads a `trak` box. Returns null unless it is a complete video or audio track. */
export async function readTrack(reader: RangeReader, trak: Box): Promise<ContainerTrack | null> {
	const tkhd = await findBox(reader, trak, ["tkhd"]);
	const mdhd = await findBox(reader, trak, ["mdia", "mdhd"]);
	const hdlr = await findBox(reader, trak, ["mdia", "hdlr"]);
	const sampleEntry = await findSampleEntry(reader, trak);
	if (!tkhd || !mdhd || !hdlr || !sampleEntry) {
		return null;
	}

	const codec = CODEC_NAMES[sampleEntry.type] ?? sampleEntry.type;
	const language = await readLanguage(reader, mdhd);
	const sampleFields = await readFields(reader, sampleEntry, 28);
	switch (readFourCc(await readFields(reader, hdlr, 12), 8)) {
		case "vide":
			return {
				type: "video",
				codec,
				language,
				width: sampleFields.getUint16(24),
				height: sampleFields.getUint16(26),
				rotationDegrees: await readRotationDegrees(reader, tkhd),
			};
		case "soun":
			return { type: "audio", codec, language, channelCount: sampleFields.getUint16(16) };
		default:
			return null;
	}
}

async function findSampleEntry(reader: RangeReader, trak: Box): Promise<Box | null> {
	const stsd = await findBox(reader, trak, ["mdia", "minf", "stbl", "stsd"]);
	if (!stsd) {
		return null;
	}
	// The entries follow the version, flags and entry count.
	const entries = { ...stsd, startOffset: stsd.startOffset + 8 };
	return (await iterateBoxes(reader, entries).next()).value ?? null;
}

async function readLanguage(reader: RangeReader, mdhd: Box): Promise<string | null> {
	const fields = await readFields(reader, mdhd, 34);
	const packedCode = fields.getUint16(fields.getUint8(0) === 1 ? 32 : 20);
	// Three 5-bit letters, each an offset from 0x60.
	const language = String.fromCharCode(
		...[10, 5, 0].map((shift) => ((packedCode >> shift) & 0x1f) + 0x60),
	);
	return /^[a-z]{3}$/.test(language) && language !== "und" ? language : null;
}

async function readRotationDegrees(reader: RangeReader, tkhd: Box): Promise<number> {
	const fields = await readFields(reader, tkhd, 60);
	const matrixOffset = fields.getUint8(0) === 1 ? 52 : 40;
	const radians = Math.atan2(fields.getInt32(matrixOffset + 4), fields.getInt32(matrixOffset));
	const quarterTurnCount = Math.round(radians / (Math.PI / 2));
	return (quarterTurnCount * 90 + 360) % 360;
}
