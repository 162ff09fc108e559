import { readStrm } from "~/formats/strm/read-strm";
import { readAndClose } from "~/services/range-reader";
import type { StreamLocation } from "~/services/stream-location";
import { openFileReader } from "~dev/node-file-reader";

export function inspectStrm(filePath: string): Promise<StreamLocation> {
	return readAndClose(openFileReader(filePath), readStrm);
}
