export interface OverrideTag {
	name: string;
	/** Empty for a bare tag, which resets its property. */
	args: string[];
	/** The tags that a `\t` animates. */
	nestedTags: OverrideTag[];
}

const MAX_NESTING_DEPTH = 4;
/** No delimiter separates a name from its argument, so longer names precede their prefixes. */
const TAG_NAME =
	/^(?:[xy]?bord|[xy]?shad|blur|be|b|alpha|an|a|[1-4][ac]|i?clip|c|fade?|fa[xy]|fn|fr[xyz]?|fsc[xy]?|fsp|fs|i|k[fot]?|K|move|org|pbo|pos|p|q|r|s|t|u)/;
/** The closing parenthesis is optional, as in libass. */
const TAG = /\\\s*([^\\(]*)(?:\(([^\\)]*)([^)]*)\)?)?/g;

/** Parses the content of one `{...}` block. Comments and unknown tags are dropped. */
export function parseOverrideTags(block: string, depth = 0): OverrideTag[] {
	const tags: OverrideTag[] = [];
	for (const [, head = "", argumentList, nestedBlock] of block.matchAll(TAG)) {
		const name = TAG_NAME.exec(head)?.[0];
		if (name) {
			const args = argumentList ? argumentList.split(",") : [head.slice(name.length)];
			const hasNestedTags = nestedBlock && depth < MAX_NESTING_DEPTH;
			tags.push({
				name,
				args: args.map((argument) => argument.trim()).filter(Boolean),
				nestedTags: hasNestedTags ? parseOverrideTags(nestedBlock, depth + 1) : [],
			});
		}
	}
	return tags;
}
