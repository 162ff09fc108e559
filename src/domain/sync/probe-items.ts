import { listItemsToProbe, updateMediaItem } from "~/database/media-item-repository";
import type { AppContext } from "../app-context";
import { getSourceClient } from "../sources/source-clients";

/** Reads duration and formats for the items that lack them. An unreadable file waits for the next sync. */
export async function probeSourceItems(context: AppContext, sourceId: string): Promise<void> {
	const client = await getSourceClient(context, sourceId);
	for (const item of await listItemsToProbe(context.database, sourceId)) {
		const metadata = await client.probeItem?.(item).catch(() => null);
		if (metadata) {
			await updateMediaItem(context.database, item.id, { ...metadata, needsProbe: false });
		}
	}
}
