/** The `esds` box, which names the codec of `mp4a` and `mp4v`: ISO/IEC 14496-1, section 7.2.6. */
import type { RangeReader } from "~/services/range-reader";
import { type ByteRange, readFields } from "../byte-range";
import { findBox } from "./boxes";

const OBJECT_TYPE_CODECS = new Map([
	[0x40, "aac"],
	[0x60, "mpeg2video"],
	[0x61, "mpeg2video"],
	[0x65, "mpeg2video"],
	[0x67, "aac"],
	[0x69, "mp3"],
	[0x6a, "mpeg1video"],
	[0x6b, "mp3"],
	[0x6c, "mjpeg"],
	[0x6d, "png"],
	[0xa9, "dts"],
	[0xdd, "vorbis"],
]);
/** Indexed by `channelConfiguration`: ISO/IEC 14496-3, table 1.19. */
const AAC_CHANNEL_COUNTS = [undefined, 1, 2, 3, 4, 5, 6, 8];
const VERSION_AND_FLAGS_BYTES = 4;
const STREAM_FIELDS_BYTES = 3;
const DECODER_FIELDS_BYTES = 13;
const MAX_LENGTH_FIELD_BYTES = 4;

export interface StreamDescriptor {
	codec?: string;
	channelCount?: number;
}

/** Reads the `esds` box among the `children` of a sample entry, if there is one. */
export async function readStreamDescriptor(
	reader: RangeReader,
	children: ByteRange,
): Promise<StreamDescriptor> {
	const esds =
		(await findBox(reader, children, ["esds"])) ??
		(await findBox(reader, children, ["wave", "esds"]));
	const fields = await readFields(reader, esds, 40);
	const streamOffset = skipDescriptorHeader(fields, VERSION_AND_FLAGS_BYTES);
	const decoderOffset = skipDescriptorHeader(fields, streamOffset + STREAM_FIELDS_BYTES);
	const codec = OBJECT_TYPE_CODECS.get(fields.getUint8(decoderOffset));
	if (codec !== "aac") {
		return { codec };
	}
	const audioConfigOffset = skipDescriptorHeader(fields, decoderOffset + DECODER_FIELDS_BYTES);
	const channelConfiguration = (fields.getUint16(audioConfigOffset) >> 3) & 0xf;
	return { codec, channelCount: AAC_CHANNEL_COUNTS[channelConfiguration] };
}

/** A header is a tag byte and a length whose bytes each have a continuation bit. */
function skipDescriptorHeader(fields: DataView, tagOffset: number): number {
	let lengthFieldBytes = 1;
	while (
		lengthFieldBytes < MAX_LENGTH_FIELD_BYTES &&
		fields.getUint8(tagOffset + lengthFieldBytes) >= 0x80
	) {
		lengthFieldBytes++;
	}
	return tagOffset + 1 + lengthFieldBytes;
}
