const HEADER_SIZE_BYTES = 6;
const RECORD_SIZE_BYTES = 12;
const MAX_NAME_SIZE_BYTES = 512;
const MACINTOSH_PLATFORM_ID = 1;
const ENGLISH_LANGUAGE_IDS = [0, 0x409];

export const NameId = { family: 1, fullName: 4, postScriptName: 6, typographicFamily: 16 } as const;

/** Macintosh names have one byte per character, and all others are UTF-16BE. */
function readName(table: DataView, recordOffset: number): string {
	const isSingleByte = table.getUint16(recordOffset) === MACINTOSH_PLATFORM_ID;
	const startOffset = table.getUint16(4) + table.getUint16(recordOffset + 10);
	const sizeBytes = Math.min(table.getUint16(recordOffset + 8), MAX_NAME_SIZE_BYTES);
	let name = "";
	for (let offset = startOffset; offset < startOffset + sizeBytes; offset += isSingleByte ? 1 : 2) {
		name += String.fromCharCode(isSingleByte ? table.getUint8(offset) : table.getUint16(offset));
	}
	return name.trim();
}

/** Returns the distinct names with `nameId` in an OpenType `name` table, English first. */
export function readNames(table: DataView, nameId: number): string[] {
	const englishNames: string[] = [];
	const localizedNames: string[] = [];
	for (let index = 0; index < table.getUint16(2); index++) {
		const recordOffset = HEADER_SIZE_BYTES + index * RECORD_SIZE_BYTES;
		if (table.getUint16(recordOffset + 6) === nameId) {
			const isEnglish = ENGLISH_LANGUAGE_IDS.includes(table.getUint16(recordOffset + 4));
			(isEnglish ? englishNames : localizedNames).push(readName(table, recordOffset));
		}
	}
	return [...new Set([...englishNames, ...localizedNames])].filter(Boolean);
}
