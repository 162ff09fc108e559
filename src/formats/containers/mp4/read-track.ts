import type { RangeReader } from "~/services/range-reader";
import { readFields, readPayload, skipBytes } from "../byte-range";
import { type ContainerTrack, normalizeRotation } from "../container-info";
import { decodeString } from "../container-string";
import { findBox, has64BitFields, iterateBoxes } from "./boxes";
import type { MovieTrack } from "./movie";
import { getCodecName, readAudioFormat, readVideoFormat } from "./sample-entry";

const TRACK_ENABLED_FLAG = 0x1;
const ALL_SAMPLES_FORCED_FLAG = 0x80000000;
/** Indexed by Macintosh language code, which MOV files use in place of ISO 639-2. */
const MACINTOSH_LANGUAGES = (
	"eng fra deu ita nld swe spa dan por nor heb jpn ara fin ell isl mlt tur hrv zho urd hin tha " +
	"kor lit pol hun est lav sme fao fas rus zho nld gle sqi ron ces slk slv yid srp mkd bul ukr"
).split(" ");

type UserData = Pick<ContainerTrack, "title" | "isForced">;

/** Returns null unless `track` holds video, audio or subtitles. */
export async function readTrack(
	reader: RangeReader,
	track: MovieTrack,
): Promise<ContainerTrack | null> {
	const commonFields = {
		id: track.id,
		language: parseLanguage(track.mdhdFields),
		isDefault: (track.tkhdFields.getUint32(0) & TRACK_ENABLED_FLAG) !== 0,
		...(await readUserData(reader, track)),
	};
	switch (track.handlerType) {
		case "vide":
			return {
				type: "video",
				...commonFields,
				...(await readVideoFormat(reader, track.sampleEntry)),
				rotationDegrees: parseRotationDegrees(track.tkhdFields),
			};
		case "soun":
			return {
				type: "audio",
				...commonFields,
				...(await readAudioFormat(reader, track.sampleEntry)),
			};
		case "clcp":
		case "sbtl":
		case "subp":
		case "subt":
		case "text":
			return {
				type: "subtitle",
				...commonFields,
				codec: getCodecName(track.sampleEntry),
				isForced: commonFields.isForced || (await hasForcedSamples(reader, track)),
			};
		default:
			return null;
	}
}

async function readUserData(reader: RangeReader, track: MovieTrack): Promise<UserData> {
	const userData: UserData = { title: null, isForced: false };
	const udta = await findBox(reader, track.trak, ["udta"]);
	for await (const box of udta ? iterateBoxes(reader, udta) : []) {
		if (box.type === "name") {
			userData.title = decodeString(await readPayload(reader, box)) || null;
		} else if (box.type === "kind") {
			// A null-terminated scheme URI precedes the role.
			const strings = await readPayload(reader, skipBytes(box, 4));
			const role = decodeString(strings.subarray(strings.indexOf(0) + 1));
			userData.isForced ||= role === "forced-subtitle";
		}
	}
	return userData;
}

async function hasForcedSamples(
	reader: RangeReader,
	{ sampleEntry }: MovieTrack,
): Promise<boolean> {
	const displayFlags = (await readFields(reader, sampleEntry, 12)).getUint32(8);
	return sampleEntry.type === "tx3g" && (displayFlags & ALL_SAMPLES_FORCED_FLAG) !== 0;
}

function parseLanguage(mdhdFields: DataView): string | null {
	const code = mdhdFields.getUint16(has64BitFields(mdhdFields) ? 32 : 20);
	// Three 5-bit letters, each an offset from 0x60.
	const language =
		MACINTOSH_LANGUAGES[code] ??
		String.fromCharCode(...[10, 5, 0].map((shift) => ((code >> shift) & 0x1f) + 0x60));
	return /^[a-z]{3}$/.test(language) && language !== "und" ? language : null;
}

function parseRotationDegrees(tkhdFields: DataView): number {
	const matrixOffset = has64BitFields(tkhdFields) ? 52 : 40;
	const radians = Math.atan2(
		tkhdFields.getInt32(matrixOffset + 4),
		tkhdFields.getInt32(matrixOffset),
	);
	return normalizeRotation((radians * 180) / Math.PI);
}
