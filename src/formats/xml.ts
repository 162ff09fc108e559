import { type ParseOptions, parse, type TNode } from "txml/txml";

/** txml does not terminate on an unclosed `script` or `style` element. */
const RAW_TEXT_TAG = /<(?=\/?(?:script|style)\b)(\/?)/g;

/** Returns the top-level nodes of `xml`, or none if it is malformed. Unclosed elements are accepted. */
export function parseXml(xml: string, options: ParseOptions): TNode["children"] {
	try {
		return parse(xml.replace(RAW_TEXT_TAG, "<$1x-"), options);
	} catch {
		// Mismatched tags, or nesting that exhausts the call stack.
		return [];
	}
}
