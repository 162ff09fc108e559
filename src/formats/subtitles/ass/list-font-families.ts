import { type AssScript, getEventStyle } from "./script";
import { parseFontFamily } from "./values";

const FONT_TAG = /\\fn([^\\()}]*)/g;
/** An empty or zero `\fn` restores the family of the style. */
const RESET_ARGUMENTS = ["", "0"];

/** Returns the distinct families that the events of `script` select. Unused styles do not count. */
export function listFontFamilies(script: AssScript): string[] {
	const families = new Set<string>();
	for (const event of script.events) {
		families.add(getEventStyle(script, event).text.fontFamily);
		if (event.markup.includes("\\fn")) {
			for (const [, argument = ""] of event.markup.matchAll(FONT_TAG)) {
				families.add(parseFontFamily(argument.trim()));
			}
		}
	}
	return [...families].filter((family) => !RESET_ARGUMENTS.includes(family));
}
