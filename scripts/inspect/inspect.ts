/** Usage: `npm run -s inspect -- <kind> <argument>...`. Prints one JSON line per argument. */
import { inspectContainer } from "./container";
import { inspectEpisodeName, inspectMovieName, inspectName } from "./names";
import { inspectNfo } from "./nfo";
import { inspectStrm } from "./strm";
import { inspectSubtitles } from "./subtitles";

const USAGE_EXIT_CODE = 2;

const INSPECTORS = new Map<string, (argument: string) => unknown>([
	["name", inspectName],
	["episode-name", inspectEpisodeName],
	["movie-name", inspectMovieName],
	["container", inspectContainer],
	["nfo", inspectNfo],
	["strm", inspectStrm],
	["subtitles", inspectSubtitles],
]);

const [kind = "", ...inputs] = process.argv.slice(2);
const inspectInput = INSPECTORS.get(kind);
if (!inspectInput || inputs.length === 0) {
	console.error(`Usage: npm run -s inspect -- <${[...INSPECTORS.keys()].join("|")}> <argument>...`);
	process.exit(USAGE_EXIT_CODE);
}

for (const input of inputs) {
	try {
		console.log(JSON.stringify(await inspectInput(input)));
	} catch (error) {
		console.log(JSON.stringify({ error: error instanceof Error ? error.message : String(error) }));
		process.exitCode = 1;
	}
}
