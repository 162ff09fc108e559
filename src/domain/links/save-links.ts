import { confirmLink, insertProvisionalLink } from "~/database/link-repository";
import {
	confirmSource,
	findSourceByType,
	insertProvisionalSource,
} from "~/database/source-repository";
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
		(await insertProvisionalSource(database, {
			id: context.createUuid(),
			type: "link",
			name: sourceName,
		}));

	for (const { title, stream } of links) {
		const id = context.createUuid();
		// The keychain cannot be listed, so an entry without a row could never be deleted.
		await insertProvisionalLink(database, { id, sourceId: source.id, title, addedAt: new Date() });
		await saveLinkStream(secureStore, id, stream);
		await database.runTransaction(async (transaction) => {
			await confirmLink(transaction, id);
			await confirmSource(transaction, source.id);
		});
	}
	await restartSync(context, source.id);
	return source;
}
