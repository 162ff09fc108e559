import PQueue from "p-queue";
import { MAX_STRM_BYTES, readStrm } from "~/formats/strm/read-strm";
import { AppError } from "~/models/app-error";
import { assertSizeWithinLimit } from "~/models/size-limit";
import type { Source } from "~/models/source";
import type { PickedFile } from "~/services/file-picker";
import { readAndClose } from "~/services/range-reader";
import type { StreamLocation } from "~/services/stream-location";
import { testLink } from "~/sources/link/link-connection";
import type { AppContext } from "../app-context";
import { connectWithPermission } from "../connections/local-network-access";
import type { ImportRequest } from "../imports/import-files";
import type { ImportOutcome } from "../imports/import-outcome";
import { copyPickedFile } from "../storage/copy-picked-file";
import { saveLinks, type TestedLink } from "./save-links";

export const PICKED_STRM_DIRECTORY = "cache/picked";

const TEST_CONCURRENCY = 6;
/** Notepad and TextEdit append `.txt`. */
const STRM_EXTENSION_PATTERN = /\.strm(\.txt)?$/i;

export interface StrmImportResult extends ImportOutcome {
	/** Null if every file failed. */
	source: Source | null;
}

/** Saves the link in each of `files`. A file that fails is reported and does not stop the others. */
export async function importStrmFiles(
	context: AppContext,
	{ files, sourceName }: Pick<ImportRequest, "files" | "sourceName">,
): Promise<StrmImportResult> {
	const queue = new PQueue({ concurrency: TEST_CONCURRENCY });
	const outcomes = await Promise.all(
		files.map((file) =>
			queue.add(() => testStrmFile(context, file)).catch((error: unknown) => ({ file, error })),
		),
	);
	const links = outcomes.filter((outcome) => "stream" in outcome);
	return {
		source: links.length > 0 ? await saveLinks(context, links, sourceName) : null,
		importedCount: links.length,
		failures: outcomes.filter((outcome) => "error" in outcome),
	};
}

async function testStrmFile(context: AppContext, file: PickedFile): Promise<TestedLink> {
	if (!STRM_EXTENSION_PATTERN.test(file.name)) {
		throw new AppError("not_strm", `File name=${file.name} has no .strm extension`);
	}
	assertSizeWithinLimit(file.sizeBytes ?? 0, MAX_STRM_BYTES);
	const target = { ...(await readPickedStrm(context, file)), fallbackUrl: null };
	return {
		title: file.name.replace(STRM_EXTENSION_PATTERN, "") || file.name,
		stream: await connectWithPermission(context, () => testLink(context.httpClient, target)),
	};
}

/** Takes over the picker's copy in order to delete it, because the link can hold credentials. */
async function readPickedStrm(
	{ createUuid, fileStorage }: AppContext,
	file: PickedFile,
): Promise<Required<StreamLocation>> {
	const path = `${PICKED_STRM_DIRECTORY}/${createUuid()}.strm` as const;
	try {
		await copyPickedFile(fileStorage, file, path);
		return await readAndClose(fileStorage.openReader(path), readStrm);
	} finally {
		await fileStorage.deletePath(path);
	}
}
