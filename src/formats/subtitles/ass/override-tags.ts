export interface OverrideTag {
	name: string;
	/** Empty for a bare tag, which resets its property. The last argument of `\t` holds more tags. */
	args: string[];
}

/** No delimiter separates a name from its argument, so longer names precede their prefixes. */
const TAG_NAME =
	/^(?:[xy]?bord|[xy]?shad|blur|be|b|alpha|an|a|[1-4][ac]|i?clip|c|fade?|fa[xy]|fe|fn|fr[xyz]?|fsc[xy]?|fsp|fs|i|k[fot]?|K|move|org|pbo|pos|p|q|r|s|t|u)/;
/** The closing parenthesis is optional, as in libass. */
const TAG = /\\\s*([^\\(]*)(?:\(([^)]*)\)?)?/g;

function splitArguments(text: string): string[] {
	const nestedTagIndex = text.includes("\\") ? text.indexOf("\\") : text.length;
	return [...text.slice(0, nestedTagIndex).split(","), text.slice(nestedTagIndex)];
}

/** Parses the content of one `{...}` block. Comments and unknown tags are dropped. */
export function parseOverrideTags(block: string): OverrideTag[] {
	const tags: OverrideTag[] = [];
	for (const [, head = "", argumentList] of block.matchAll(TAG)) {
		const name = TAG_NAME.exec(head)?.[0];
		if (name) {
			const args = argumentList ? splitArguments(argumentList) : [head.slice(name.length)];
			tags.push({ name, args: args.map((argument) => argument.trim()).filter(Boolean) });
		}
	}
	return tags;
}
