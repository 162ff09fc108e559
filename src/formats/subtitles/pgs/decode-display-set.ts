import { concatBytes } from "@noble/hashes/utils.js";
import { createDataView } from "~/formats/binary";
import { AppError } from "~/models/app-error";
import type { RangeReader } from "~/services/range-reader";
import type { ObjectPlacement } from "./composition";
import type { DisplaySet } from "./index-display-sets";
import { decodePalette } from "./palette";
import { type Segment, SegmentType, splitSegments } from "./segments";

const MAX_BITMAP_DIMENSION = 4096;
const FIRST_FRAGMENT_FLAG = 0x80;
const FRAGMENT_HEADER_SIZE_BYTES = 4;
const FIRST_FRAGMENT_HEADER_SIZE_BYTES = 11;
const RUN_COLOR_FLAG = 0x80;
const LONG_RUN_FLAG = 0x40;
const RUN_LENGTH_MASK = 0x3f;

interface EncodedObject {
	width: number;
	height: number;
	fragments: Uint8Array[];
}

export interface PgsBitmap extends ObjectPlacement {
	width: number;
	height: number;
	/** RGBA, not premultiplied. */
	pixels: Uint8Array;
}

/** Returns the latest definition of each object, by object ID. */
function collectObjects(segments: Segment[]): Map<number, EncodedObject> {
	const objects = new Map<number, EncodedObject>();
	for (const { type, body } of segments) {
		if (type !== SegmentType.object || body.length < FRAGMENT_HEADER_SIZE_BYTES) {
			continue;
		}
		const view = createDataView(body);
		const objectId = view.getUint16(0);
		if ((view.getUint8(3) & FIRST_FRAGMENT_FLAG) === 0) {
			objects.get(objectId)?.fragments.push(body.subarray(FRAGMENT_HEADER_SIZE_BYTES));
		} else if (body.length >= FIRST_FRAGMENT_HEADER_SIZE_BYTES) {
			const fragments = [body.subarray(FIRST_FRAGMENT_HEADER_SIZE_BYTES)];
			objects.set(objectId, { width: view.getUint16(7), height: view.getUint16(9), fragments });
		}
	}
	return objects;
}

/** A non-zero byte is one pixel. A zero byte starts a run, or ends the row if another zero follows. */
function decodeRuns({ width, height, fragments }: EncodedObject, palette: Uint32Array): Uint8Array {
	if (width > MAX_BITMAP_DIMENSION || height > MAX_BITMAP_DIMENSION) {
		throw new AppError(
			"too_large",
			`width=${width} or height=${height} exceeds ${MAX_BITMAP_DIMENSION}`,
		);
	}
	const data = concatBytes(...fragments);
	const pixels = new Uint32Array(width * height);
	let offset = 0;
	let pixelIndex = 0;
	let rowEndIndex = width;
	const readByte = (): number => data[offset++] ?? 0;
	while (offset < data.length) {
		let colorIndex = readByte();
		let runLength = 1;
		if (colorIndex === 0) {
			const flags = readByte();
			runLength = flags & RUN_LENGTH_MASK;
			runLength = flags & LONG_RUN_FLAG ? (runLength << 8) | readByte() : runLength;
			colorIndex = flags & RUN_COLOR_FLAG ? readByte() : 0;
		}
		if (runLength === 0) {
			pixelIndex = rowEndIndex;
			rowEndIndex += width;
		} else {
			const runEndIndex = Math.min(pixelIndex + runLength, rowEndIndex);
			pixels.fill(palette[colorIndex] ?? 0, pixelIndex, runEndIndex);
			pixelIndex = runEndIndex;
		}
	}
	return new Uint8Array(pixels.buffer);
}

/** Reads and decodes the bitmaps of `displaySet`. Throws `too_large` for a bitmap past the limit. */
export async function decodeDisplaySet(
	reader: RangeReader,
	{ composition, startOffset, endOffset }: DisplaySet,
): Promise<PgsBitmap[]> {
	if (composition.placements.length === 0) {
		return [];
	}
	const segments = splitSegments(await reader.readRange(startOffset, endOffset - startOffset));
	const paletteBodies = segments
		.filter(({ type, body }) => type === SegmentType.palette && body[0] === composition.paletteId)
		.map(({ body }) => body);
	const palette = decodePalette(paletteBodies, composition.height);
	const objects = collectObjects(segments);
	return composition.placements.flatMap((placement) => {
		const object = objects.get(placement.objectId);
		if (!object?.width || !object.height) {
			return [];
		}
		const { width, height } = object;
		return { ...placement, width, height, pixels: decodeRuns(object, palette) };
	});
}
