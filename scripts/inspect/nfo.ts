import { type Nfo, readNfo } from "~/formats/nfo/parse-nfo";
import { readAndClose } from "~/services/range-reader";
import { openFileReader } from "~dev/node-file-reader";

export async function inspectNfo(filePath: string): Promise<Nfo> {
	const nfo = await readAndClose(openFileReader(filePath), readNfo);
	if (!nfo) {
		throw new Error(`${filePath} has no well-formed movie, tvshow or episodedetails element`);
	}
	return nfo;
}
