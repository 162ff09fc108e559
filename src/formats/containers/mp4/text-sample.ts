import { escapeText } from "entities/escape";
import { createDataView, readFourCc } from "~/formats/binary";
import { decodeText } from "~/formats/text/decode-text";
import { decodeString } from "../container-string";

const LENGTH_FIELD_BYTES = 2;
const BOX_HEADER_BYTES = 8;
const STYLE_RECORD_BYTES = 12;
const BOLD_FLAG = 0x1;
const ITALIC_FLAG = 0x2;
/** 0xFE and 0xFF start a UTF-16 byte order mark and never occur in UTF-8. */
const MIN_BYTE_ORDER_MARK_BYTE = 0xfe;

export interface TextSample {
	text: string;
	/** The boxes that follow the text. */
	modifiers: Uint8Array;
}

/** Parses a `tx3g` or QuickTime text sample: 3GPP TS 26.245, section 5.17. */
export function parseTextSample(sample: Uint8Array): TextSample {
	const textBytes = sample.length < LENGTH_FIELD_BYTES ? 0 : createDataView(sample).getUint16(0);
	const endOffset = LENGTH_FIELD_BYTES + textBytes;
	const text = sample.subarray(LENGTH_FIELD_BYTES, endOffset);
	const isUtf16 = (text[0] ?? 0) >= MIN_BYTE_ORDER_MARK_BYTE;
	return {
		text: isUtf16 ? decodeText(text) : decodeString(text),
		modifiers: sample.subarray(endOffset),
	};
}

/** Returns a `tx3g` sample as WebVTT cue text, with its bold and italic runs. */
export function convertTextSampleToMarkup(sample: Uint8Array): string {
	const { text, modifiers } = parseTextSample(sample);
	const styles = createDataView(findPayloads(modifiers, "styl")[0] ?? new Uint8Array(0));
	const characters = [...text];
	let characterIndex = 0;
	const consumeText = (endIndex: number): string => {
		const run = characters.slice(characterIndex, endIndex);
		characterIndex += run.length;
		return escapeText(run.join(""));
	};

	let markup = "";
	// The records follow a 16-bit count.
	for (
		let offset = 2;
		offset + STYLE_RECORD_BYTES <= styles.byteLength;
		offset += STYLE_RECORD_BYTES
	) {
		markup += consumeText(styles.getUint16(offset));
		markup += applyFaceFlags(
			consumeText(styles.getUint16(offset + 2)),
			styles.getUint8(offset + 6),
		);
	}
	return markup + consumeText(characters.length);
}

/** Returns the text of each cue in a `wvtt` sample: ISO/IEC 14496-30, section 6.6. */
export function parseWebVttSample(sample: Uint8Array): string[] {
	return findPayloads(sample, "vttc")
		.flatMap((cue) => findPayloads(cue, "payl"))
		.map(decodeString);
}

function applyFaceFlags(markup: string, flags: number): string {
	const italicMarkup = flags & ITALIC_FLAG ? `<i>${markup}</i>` : markup;
	return flags & BOLD_FLAG ? `<b>${italicMarkup}</b>` : italicMarkup;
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
