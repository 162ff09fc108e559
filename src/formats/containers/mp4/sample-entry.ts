import type { RangeReader } from "~/services/range-reader";
import { type ByteRange, readFields, skipBytes } from "../byte-range";
import type { ContainerTrack } from "../container-info";
import { type Box, findBox } from "./boxes";
import { readStreamDescriptor } from "./stream-descriptor";

const CODEC_NAMES: Record<string, string> = {
	".mp3": "mp3",
	"ac-3": "ac3",
	ap4h: "prores",
	ap4x: "prores",
	apch: "prores",
	apcn: "prores",
	apco: "prores",
	apcs: "prores",
	av01: "av1",
	avc1: "h264",
	avc3: "h264",
	c608: "eia_608",
	dtsc: "dts",
	dtsh: "dts",
	dtsl: "dts",
	dvh1: "hevc",
	dvhe: "hevc",
	"ec-3": "eac3",
	fLaC: "flac",
	hev1: "hevc",
	hvc1: "hevc",
	jpeg: "mjpeg",
	mlpa: "truehd",
	mp4a: "aac",
	mp4s: "dvd_subtitle",
	mp4v: "mpeg4",
	Opus: "opus",
	s263: "h263",
	samr: "amr_nb",
	sawb: "amr_wb",
	sowt: "pcm_s16le",
	stpp: "ttml",
	text: "mov_text",
	twos: "pcm_s16be",
	tx3g: "mov_text",
	vp08: "vp8",
	vp09: "vp9",
	wvtt: "webvtt",
};

const VIDEO_FIELDS_BYTES = 78;
/** Indexed by the version of the QuickTime sound description. */
const AUDIO_FIELDS_BYTES = [28, 44, 64] as const;
/** Indexed by `acmod`: ETSI TS 102 366, table 4.3. */
const AC3_CHANNEL_COUNTS = [2, 1, 2, 3, 3, 4, 4, 5];

export function getCodecName(sampleEntry: Box): string {
	return CODEC_NAMES[sampleEntry.type] ?? sampleEntry.type.trim();
}

export async function readVideoFormat(
	reader: RangeReader,
	sampleEntry: Box,
): Promise<Pick<ContainerTrack, "codec" | "width" | "height">> {
	const fields = await readFields(reader, sampleEntry, 28);
	const descriptor = await readStreamDescriptor(reader, skipBytes(sampleEntry, VIDEO_FIELDS_BYTES));
	return {
		codec: descriptor.codec ?? getCodecName(sampleEntry),
		width: fields.getUint16(24),
		height: fields.getUint16(26),
	};
}

/** Muxers write 2 channels in the fields of AAC and AC-3, so the decoder configuration wins. */
export async function readAudioFormat(
	reader: RangeReader,
	sampleEntry: Box,
): Promise<Pick<ContainerTrack, "codec" | "channelCount">> {
	const fields = await readFields(reader, sampleEntry, 44);
	const version = fields.getUint16(8);
	const children = skipBytes(sampleEntry, AUDIO_FIELDS_BYTES[version] ?? AUDIO_FIELDS_BYTES[0]);
	const descriptor = await readStreamDescriptor(reader, children);
	return {
		codec: descriptor.codec ?? getCodecName(sampleEntry),
		channelCount:
			descriptor.channelCount ??
			(await readAc3ChannelCount(reader, children)) ??
			(version === 2 ? fields.getUint32(40) : fields.getUint16(16)),
	};
}

/** ETSI TS 102 366, annex F. */
async function readAc3ChannelCount(
	reader: RangeReader,
	children: ByteRange,
): Promise<number | null> {
	const box =
		(await findBox(reader, children, ["dac3"])) ?? (await findBox(reader, children, ["dec3"]));
	if (!box) {
		return null;
	}
	const bits = (await readFields(reader, box, 4)).getUint32(0) >>> (box.type === "dac3" ? 18 : 0);
	const acmod = (bits >> 1) & 0x7;
	const lfeChannelCount = bits & 0x1;
	return (AC3_CHANNEL_COUNTS[acmod] ?? 0) + lfeChannelCount;
}
