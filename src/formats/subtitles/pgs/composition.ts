import { createDataView } from "~/formats/binary";
import type { Rect } from "~/formats/geometry";

const HEADER_SIZE_BYTES = 11;
const PLACEMENT_SIZE_BYTES = 8;
const CROP_SIZE_BYTES = 8;
const CROPPED_FLAG = 0x80;

export interface ObjectPlacement {
	objectId: number;
	x: number;
	y: number;
	/** The part of the object that is shown at `x`, `y`; null for all of it. */
	crop: Rect | null;
}

export interface Composition {
	width: number;
	height: number;
	/** True for an epoch start or an acquisition point, which need no earlier display set. */
	isSelfContained: boolean;
	paletteId: number;
	placements: ObjectPlacement[];
}

function readCrop(view: DataView, offset: number): Rect {
	return {
		x: view.getUint16(offset),
		y: view.getUint16(offset + 2),
		width: view.getUint16(offset + 4),
		height: view.getUint16(offset + 6),
	};
}

function readPlacements(view: DataView, count: number): ObjectPlacement[] {
	const placements: ObjectPlacement[] = [];
	let offset = HEADER_SIZE_BYTES;
	while (placements.length < count && offset + PLACEMENT_SIZE_BYTES <= view.byteLength) {
		const cropOffset = offset + PLACEMENT_SIZE_BYTES;
		const isCropped =
			(view.getUint8(offset + 3) & CROPPED_FLAG) !== 0 &&
			cropOffset + CROP_SIZE_BYTES <= view.byteLength;
		placements.push({
			objectId: view.getUint16(offset),
			x: view.getUint16(offset + 4),
			y: view.getUint16(offset + 6),
			crop: isCropped ? readCrop(view, cropOffset) : null,
		});
		offset = cropOffset + (isCropped ? CROP_SIZE_BYTES : 0);
	}
	return placements;
}

/** Parses a presentation composition segment; returns null if `body` is truncated. */
export function parseComposition(body: Uint8Array): Composition | null {
	if (body.length < HEADER_SIZE_BYTES) {
		return null;
	}
	const view = createDataView(body);
	return {
		width: view.getUint16(0),
		height: view.getUint16(2),
		isSelfContained: view.getUint8(7) !== 0,
		paletteId: view.getUint8(9),
		placements: readPlacements(view, view.getUint8(10)),
	};
}
