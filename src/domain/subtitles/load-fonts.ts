import { listFonts } from "~/database/font-repository";
import { findFontName } from "~/formats/fonts/match-face";
import { readFontFaces } from "~/formats/fonts/read-font-faces";
import { readWholeFile } from "~/services/range-reader";
import type { SubtitleRequest, SubtitleResource } from "~/services/subtitle-provider";
import type { AppContext } from "../app-context";
import { getSubtitleCachePath, openCachedReader } from "./subtitle-cache";
import { requestSubtitles } from "./subtitle-requests";

interface FontRequest extends SubtitleRequest {
	attachedFonts: SubtitleResource[];
	/** The families that the script uses. */
	families: string[];
	onFailure(font: SubtitleResource, error: unknown): void;
}

/**
 * Reads the video's fonts, whose names only their content tells, then the imported fonts that
 * supply one of `families`. A font that is unreadable or invalid is reported and omitted.
 */
export async function loadFontFiles(
	context: AppContext,
	request: FontRequest,
): Promise<Uint8Array[]> {
	const fonts = [...request.attachedFonts, ...(await findImportedFonts(context, request.families))];
	const files: Uint8Array[] = [];
	for (const font of fonts) {
		try {
			files.push(await readValidFont(context, request, font));
		} catch (error) {
			request.signal?.throwIfAborted();
			request.onFailure(font, error);
		}
	}
	return files;
}

async function findImportedFonts(
	context: AppContext,
	families: string[],
): Promise<SubtitleResource[]> {
	return (await listFonts(context.database))
		.filter(({ names }) => families.some((family) => findFontName(names, family)))
		.map(({ id, fileName, filePath }) => ({
			id,
			revision: "",
			fileName,
			isEmbedded: false,
			storagePath: filePath,
		}));
}

async function readValidFont(
	context: AppContext,
	request: SubtitleRequest,
	font: SubtitleResource,
): Promise<Uint8Array> {
	const pendingReader = font.storagePath
		? context.fileStorage.openReader(font.storagePath)
		: openCachedReader(context, getSubtitleCachePath(request.item, "font", font), () =>
				requestSubtitles(context, request, (provider) => provider.readFont(font, request)),
			);
	const bytes = await readWholeFile(pendingReader);
	// Throws `invalid_font`.
	readFontFaces(bytes);
	return bytes;
}
