import { createDataView, readFourCc } from "~/formats/binary";
import { AppError } from "~/models/app-error";
import { NameId, readNames } from "./name-table";

export const MAX_FONT_SIZE_BYTES = 64 * 1024 * 1024;

const COLLECTION_TAG = "ttcf";
const FIRST_FACE_POINTER_OFFSET = 12;
const MAX_FACE_COUNT = 256;
const FACE_TAGS = ["\0\x01\0\0", "OTTO", "true"];
const DIRECTORY_HEADER_SIZE_BYTES = 12;
const TABLE_RECORD_SIZE_BYTES = 16;
const HEAD_OFFSETS = { unitsPerEm: 18, macStyle: 44 };
const HHEA_OFFSETS = { ascender: 4, descender: 6 };
const OS2_OFFSETS = { weightClass: 4, winAscent: 74, winDescent: 76 };
const MAC_STYLE_FLAGS = { bold: 1, italic: 2 };

/** Distances from the baseline, both positive, as fractions of the em size. */
export interface FontMetrics {
	ascentEm: number;
	descentEm: number;
}

export interface FontFace extends FontMetrics {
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
}

type Tables = Map<string, DataView>;

function readTables(bytes: Uint8Array, faceOffset: number): Tables {
	const directory = createDataView(bytes.subarray(faceOffset));
	if (!FACE_TAGS.includes(readFourCc(directory, 0))) {
		throw new Error(`No OpenType table directory at faceOffset=${faceOffset}`);
	}
	const tables: Tables = new Map();
	for (let index = 0; index < directory.getUint16(4); index++) {
		const recordOffset = DIRECTORY_HEADER_SIZE_BYTES + index * TABLE_RECORD_SIZE_BYTES;
		const tag = readFourCc(directory, recordOffset);
		const tableOffset = directory.getUint32(recordOffset + 8);
		if (tableOffset + directory.getUint32(recordOffset + 12) > bytes.length) {
			throw new Error(`The table with tag=${tag} ends past sizeBytes=${bytes.length}`);
		}
		tables.set(tag, createDataView(bytes.subarray(tableOffset)));
	}
	return tables;
}

function getTable(tables: Tables, tag: string): DataView {
	const table = tables.get(tag);
	if (!table) {
		throw new Error(`No table with tag=${tag}`);
	}
	return table;
}

/** Prefers the Windows metrics of `OS/2`, because ASS font sizes are defined by them. */
function readMetrics(tables: Tables): FontMetrics {
	const unitsPerEm = getTable(tables, "head").getUint16(HEAD_OFFSETS.unitsPerEm);
	let ascent = tables.get("OS/2")?.getInt16(OS2_OFFSETS.winAscent) ?? 0;
	let descent = tables.get("OS/2")?.getInt16(OS2_OFFSETS.winDescent) ?? 0;
	if (ascent + descent <= 0) {
		ascent = getTable(tables, "hhea").getInt16(HHEA_OFFSETS.ascender);
		descent = -getTable(tables, "hhea").getInt16(HHEA_OFFSETS.descender);
	}
	if (unitsPerEm === 0 || ascent + descent <= 0) {
		throw new Error(`Invalid unitsPerEm=${unitsPerEm}, ascent=${ascent}, descent=${descent}`);
	}
	return { ascentEm: ascent / unitsPerEm, descentEm: descent / unitsPerEm };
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
	const macStyle = getTable(tables, "head").getUint16(HEAD_OFFSETS.macStyle);
	const macWeight = macStyle & MAC_STYLE_FLAGS.bold ? 700 : 400;
	return {
		...readMetrics(tables),
		faceIndex,
		family,
		familyNames,
		alternateNames,
		weight: tables.get("OS/2")?.getUint16(OS2_OFFSETS.weightClass) || macWeight,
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
	if (bytes.length > MAX_FONT_SIZE_BYTES) {
		throw new AppError("too_large", `sizeBytes=${bytes.length} exceeds ${MAX_FONT_SIZE_BYTES}`);
	}
	try {
		return readFaceOffsets(createDataView(bytes)).map((faceOffset, faceIndex) =>
			readFace(readTables(bytes, faceOffset), faceIndex),
		);
	} catch (cause) {
		throw new AppError("invalid_font", `No OpenType font in sizeBytes=${bytes.length}`, { cause });
	}
}

/** Returns a file whose first face is the one at `faceIndex`, for loaders that take no index. */
export function moveFaceToFront(bytes: Uint8Array, faceIndex: number): Uint8Array {
	if (faceIndex === 0) {
		return bytes;
	}
	const pointerOffset = FIRST_FACE_POINTER_OFFSET + faceIndex * 4;
	return new Uint8Array(bytes).copyWithin(
		FIRST_FACE_POINTER_OFFSET,
		pointerOffset,
		pointerOffset + 4,
	);
}
