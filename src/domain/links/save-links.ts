import { deleteLink, insertLink } from "~/database/link-repository";
import { findSourceByType, insertSource } from "~/database/source-repository";
import type { Source } from "~/models/source";
import { type LinkStream, saveLinkStream } from "~/sources/link/link-secrets";
import type { AppContext } from "../app-context";
import { restartSync } from "../sync/sync-source";

export interface TestedLink {
	title: string;
	stream: LinkStream;
}

/** Adds `links` to the one `link` source, which is created as `sourceName` if it does not exist. */
export async function saveLinks(
	context: AppContext,
	links: TestedLink[],
	sourceName: string,
): Promise<Source> {
	const { database, secureStore } = context;
	const source =
		(await findSourceByType(database, "link")) ??
		(await insertSource(database, { id: context.createUuid(), type: "link", name: sourceName }));

	for (const { title, stream } of links) {
		const id = context.createUuid();
		// The keychain cannot be listed, so an entry without a row could never be deleted.
		await insertLink(database, { id, sourceId: source.id, title, addedAt: new Date() });
		try {
			await saveLinkStream(secureStore, id, stream);
		} catch (error) {
			await deleteLink(database, id);
			throw error;
		}
	}
	await restartSync(context, source.id);
	return source;
}
