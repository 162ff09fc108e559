import { createDataView, readFourCc } from "~/formats/binary";

const FACE_TAGS = ["\0\x01\0\0", "OTTO", "true"];
const DIRECTORY_HEADER_SIZE_BYTES = 12;
const TABLE_RECORD_SIZE_BYTES = 16;

/** The tables of one face, by tag. */
export type Tables = Map<string, DataView>;

export function readTables(bytes: Uint8Array, faceOffset: number): Tables {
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

export function getTable(tables: Tables, tag: string): DataView {
	const table = tables.get(tag);
	if (!table) {
		throw new Error(`No table with tag=${tag}`);
	}
	return table;
}
