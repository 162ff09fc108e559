import { iso6392 } from "iso-639-2";

export interface Language {
	/** The ISO 639-1 code, or the ISO 639-2 code of a language without one. */
	code: string;
	englishName: string;
}

const UNDETERMINED_CODE = "und";
/** Matches what follows the common name in `Spanish; Castilian` or `Greek, Modern (1453-)`. */
const NAME_QUALIFIER = /\s*[;,(].*/;

/** Looks up an ISO 639 code or a BCP 47 tag: `de`, `ger`, `deu` and `de-AT` are one language. */
export function findLanguage(tag: string): Language | null {
	const [subtag] = tag.trim().toLowerCase().split(/[-_]/);
	const record = iso6392.find(({ iso6391, iso6392B, iso6392T }) =>
		[iso6391, iso6392B, iso6392T].includes(subtag),
	);
	if (!record || subtag === UNDETERMINED_CODE) {
		return null;
	}
	return {
		code: record.iso6391 ?? record.iso6392B,
		englishName: record.name.replace(NAME_QUALIFIER, ""),
	};
}

/** Looks up the English name of a language that has an ISO 639-1 code, ignoring case. */
export function findLanguageByName(englishName: string): Language | null {
	const record = iso6392.find(
		({ iso6391, name }) =>
			iso6391 && name.replace(NAME_QUALIFIER, "").toLowerCase() === englishName.toLowerCase(),
	);
	return record ? findLanguage(record.iso6392B) : null;
}
