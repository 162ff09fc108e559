import { getVideoFileName } from "~/formats/addresses/http-address";
import { splitFileName } from "~/formats/file-names/file-name";
import { parseLinkText } from "~/formats/strm/link-text";
import type { Source } from "~/models/source";
import { testLink } from "~/sources/link/link-connection";
import type { AppContext } from "../app-context";
import { saveLinks } from "./save-links";

export interface LinkRequest {
	/** As typed or pasted. */
	address: string;
	/** Blank names the link after its file or host. */
	title: string;
	/** The name of the `link` source, if this link creates it. */
	sourceName: string;
	signal?: AbortSignal;
}

/** Tests the link and saves it. A failed test changes nothing. */
export async function addLink(
	context: AppContext,
	{ address, title, sourceName, signal }: LinkRequest,
): Promise<Source> {
	const stream = await testLink(context.httpClient, parseLinkText(address), signal);
	return saveLinks(context, [{ title: title || getDefaultTitle(stream.url), stream }], sourceName);
}

/** A last path segment that is not a video's file name can be a token, so it is not used. */
function getDefaultTitle(url: string): string {
	const fileName = getVideoFileName(url);
	return fileName ? splitFileName(fileName).stem : new URL(url).hostname;
}
