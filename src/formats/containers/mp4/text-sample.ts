import { createDataView, readFourCc } from "~/formats/binary";
import { decodeText } from "~/formats/text/decode-text";
import { decodeString } from "../container-string";

const LENGTH_FIELD_BYTES = 2;
const BOX_HEADER_BYTES = 8;
/** 0xFE and 0xFF start a UTF-16 byte order mark and never occur in UTF-8. */
const MIN_BYTE_ORDER_MARK_BYTE = 0xfe;

/** Returns the text of a `tx3g` or QuickTime text sample: 3GPP TS 26.245, section 5.17. */
export function parseTextSample(sample: Uint8Array): string {
	if (sample.length <= LENGTH_FIELD_BYTES) {
		return "";
	}
	const view = createDataView(sample);
	const text = sample.subarray(LENGTH_FIELD_BYTES, LENGTH_FIELD_BYTES + view.getUint16(0));
	const isUtf16 = view.getUint8(LENGTH_FIELD_BYTES) >= MIN_BYTE_ORDER_MARK_BYTE;
	return isUtf16 ? decodeText(text) : decodeString(text);
}

/** Returns the text of each cue in a `wvtt` sample: ISO/IEC 14496-30, section 6.6. */
export function parseWebVttSample(sample: Uint8Array): string[] {
	return findPayloads(sample, "vttc")
		.flatMap((cue) => findPayloads(cue, "payl"))
		.map(decodeString);
}

function findPayloads(bytes: Uint8Array, boxType: string): Uint8Array[] {
	const view = createDataView(bytes);
	const payloads: Uint8Array[] = [];
	for (let offset = 0; offset + BOX_HEADER_BYTES <= bytes.length;) {
		const endOffset = offset + Math.max(view.getUint32(offset), BOX_HEADER_BYTES);
		if (readFourCc(view, offset + 4) === boxType) {
			payloads.push(bytes.subarray(offset + BOX_HEADER_BYTES, endOffset));
		}
		offset = endOffset;
	}
	return payloads;
}
