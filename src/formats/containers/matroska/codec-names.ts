import { decodeString } from "../container-string";
import { findChild, findString, findUint } from "./ebml";
import { ElementId } from "./element-ids";

/** The first prefix of the CodecID applies: https://www.matroska.org/technical/codec_specs.html */
const CODEC_NAMES_BY_PREFIX = Object.entries({
	A_AAC: "aac",
	A_AC3: "ac3",
	A_ALAC: "alac",
	A_DTS: "dts",
	A_EAC3: "eac3",
	A_FLAC: "flac",
	"A_MPEG/L2": "mp2",
	"A_MPEG/L3": "mp3",
	A_OPUS: "opus",
	A_TRUEHD: "truehd",
	A_VORBIS: "vorbis",
	D_WEBVTT: "webvtt",
	S_ASS: "ass",
	S_DVBSUB: "dvb_subtitle",
	"S_HDMV/PGS": "hdmv_pgs_subtitle",
	"S_HDMV/TEXTST": "hdmv_text_subtitle",
	S_SSA: "ass",
	"S_TEXT/ASCII": "subrip",
	"S_TEXT/ASS": "ass",
	"S_TEXT/SSA": "ass",
	"S_TEXT/UTF8": "subrip",
	"S_TEXT/WEBVTT": "webvtt",
	S_VOBSUB: "dvd_subtitle",
	V_AV1: "av1",
	V_FFV1: "ffv1",
	V_MJPEG: "mjpeg",
	V_MPEG1: "mpeg1video",
	V_MPEG2: "mpeg2video",
	"V_MPEG4/ISO/AVC": "h264",
	"V_MPEG4/ISO": "mpeg4",
	"V_MPEG4/MS/V3": "msmpeg4v3",
	"V_MPEGH/ISO/HEVC": "hevc",
	V_PRORES: "prores",
	V_THEORA: "theora",
	V_VP8: "vp8",
	V_VP9: "vp9",
});

const CODEC_NAMES_BY_FOURCC: Record<string, string> = {
	DIV3: "msmpeg4v3",
	DIVX: "mpeg4",
	DX50: "mpeg4",
	FMP4: "mpeg4",
	MJPG: "mjpeg",
	WVC1: "vc1",
	XVID: "mpeg4",
};

/** Returns ffmpeg's name for the codec of the TrackEntry `entry`, else its CodecID. */
export function getCodecName(entry: Uint8Array): string {
	const codecId = findString(entry, ElementId.CodecID) ?? "";
	if (codecId === "V_MS/VFW/FOURCC") {
		// The biCompression field of a BITMAPINFOHEADER.
		const fourCc = decodeString(findChild(entry, ElementId.CodecPrivate).subarray(16, 20));
		return CODEC_NAMES_BY_FOURCC[fourCc.toUpperCase()] ?? fourCc.toLowerCase();
	}
	if (codecId === "A_PCM/INT/LIT") {
		const bitDepth = findUint(findChild(entry, ElementId.Audio), ElementId.BitDepth) ?? 16;
		return bitDepth === 8 ? "pcm_u8" : `pcm_s${bitDepth}le`;
	}
	return CODEC_NAMES_BY_PREFIX.find(([prefix]) => codecId.startsWith(prefix))?.[1] ?? codecId;
}
