import { createDataView, readFourCc } from "~/formats/binary";
import { AppError } from "~/models/app-error";
import { assertSizeWithinLimit } from "~/models/size-limit";
import { type FontMetrics, readFontMetrics } from "./font-metrics";
import { getTable, readTables, type Tables } from "./font-tables";
import { NameId, readNames } from "./name-table";

export const MAX_FONT_SIZE_BYTES = 64 * 1024 * 1024;

const COLLECTION_TAG = "ttcf";
const FIRST_FACE_POINTER_OFFSET = 12;
const MAX_FACE_COUNT = 256;
const HEAD_MAC_STYLE_OFFSET = 44;
const OS2_WEIGHT_CLASS_OFFSET = 4;
const MAC_STYLE_FLAGS = { bold: 1, italic: 2 };

export interface FontFace {
	/** The position in a collection; 0 for a TTF or OTF file. */
	faceIndex: number;
	/** The English family name, if the face has one. */
	family: string;
	/** The family names in every language. */
	familyNames: string[];
	/** The full, PostScript and typographic family names, by which a script can also select it. */
	alternateNames: string[];
	weight: number;
	isItalic: boolean;
	metrics: FontMetrics;
}

function readFace(tables: Tables, faceIndex: number): FontFace {
	const nameTable = getTable(tables, "name");
	const familyNames = readNames(nameTable, NameId.family);
	const alternateNames = [NameId.fullName, NameId.postScriptName, NameId.typographicFamily].flatMap(
		(nameId) => readNames(nameTable, nameId),
	);
	const family = familyNames[0] ?? alternateNames[0];
	if (!family) {
		throw new Error(`The face at faceIndex=${faceIndex} has no name`);
	}
	const macStyle = getTable(tables, "head").getUint16(HEAD_MAC_STYLE_OFFSET);
	const macWeight = macStyle & MAC_STYLE_FLAGS.bold ? 700 : 400;
	return {
		metrics: readFontMetrics(tables),
		faceIndex,
		family,
		familyNames,
		alternateNames,
		weight: tables.get("OS/2")?.getUint16(OS2_WEIGHT_CLASS_OFFSET) || macWeight,
		isItalic: (macStyle & MAC_STYLE_FLAGS.italic) !== 0,
	};
}

function readFaceOffsets(view: DataView): number[] {
	if (readFourCc(view, 0) !== COLLECTION_TAG) {
		return [0];
	}
	const faceCount = view.getUint32(8);
	if (faceCount === 0 || faceCount > MAX_FACE_COUNT) {
		throw new Error(`faceCount=${faceCount} is not from 1 to ${MAX_FACE_COUNT}`);
	}
	return Array.from({ length: faceCount }, (_, index) =>
		view.getUint32(FIRST_FACE_POINTER_OFFSET + index * 4),
	);
}

/** Reads the one or more faces of a TTF, OTF or TTC file. Throws `too_large` or `invalid_font`. */
export function readFontFaces(bytes: Uint8Array): FontFace[] {
	assertSizeWithinLimit(bytes.length, MAX_FONT_SIZE_BYTES);
	try {
		return readFaceOffsets(createDataView(bytes)).map((faceOffset, faceIndex) =>
			readFace(readTables(bytes, faceOffset), faceIndex),
		);
	} catch (cause) {
		throw new AppError("invalid_font", `No OpenType font in sizeBytes=${bytes.length}`, { cause });
	}
}

/** Returns a copy whose first face is the one at `faceIndex`, for loaders that take no index. */
export function copyWithFaceFirst(bytes: Uint8Array, faceIndex: number): Uint8Array {
	const pointerOffset = FIRST_FACE_POINTER_OFFSET + faceIndex * 4;
	return new Uint8Array(bytes).copyWithin(
		FIRST_FACE_POINTER_OFFSET,
		pointerOffset,
		pointerOffset + 4,
	);
}
