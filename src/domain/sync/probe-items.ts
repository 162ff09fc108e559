import { getMediaEntry } from "~/database/media-entry-repository";
import {
	findUnprobedItem,
	listUnprobedItems,
	type ProbeResult,
	saveProbeResults,
	type UnprobedItem,
} from "~/database/probe-repository";
import { isSourceFailure } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import type { SourceClient } from "~/services/source-client";
import type { AppContext } from "../app-context";
import { requestFromSource } from "../sources/source-requests";

/** Each write refetches the visible lists, so results are stored in batches. */
const PROBE_BATCH_SIZE = 200;

/** Reads duration and formats for all items that lack them. Ends early if the source fails. */
export async function probeSourceItems(
	context: AppContext,
	sourceId: string,
	signal: AbortSignal,
): Promise<void> {
	let items: UnprobedItem[] = [];
	do {
		signal.throwIfAborted();
		items = await listUnprobedItems(context.database, sourceId, {
			afterRowId: items.at(-1)?.rowId ?? 0,
			limit: PROBE_BATCH_SIZE,
		});
		await requestFromSource(context, sourceId, (client) =>
			probeBatch(context, client, items, signal),
		);
	} while (items.length === PROBE_BATCH_SIZE);
}

/** Returns `item` with its metadata, probing it ahead of the background pass if necessary. */
export async function ensureItemProbed(
	context: AppContext,
	item: MediaItem,
	signal?: AbortSignal,
): Promise<MediaItem> {
	const unprobedItem = await findUnprobedItem(context.database, item.id);
	if (unprobedItem) {
		const result = await requestFromSource(context, item.sourceId, (client) =>
			probeItem(client, unprobedItem, signal),
		);
		await saveProbeResults(context.database, result ? [result] : []);
	}
	return (await getMediaEntry(context.database, item.id)).item;
}

async function probeBatch(
	{ database, workQueues }: AppContext,
	client: SourceClient,
	items: UnprobedItem[],
	signal: AbortSignal,
): Promise<void> {
	const results: ProbeResult[] = [];
	try {
		for (const item of items) {
			const result = await workQueues.runWhenIdle(() => probeItem(client, item, signal), signal);
			if (result) {
				results.push(result);
			}
		}
	} finally {
		await saveProbeResults(database, results);
	}
}

/** Returns null for an unreadable file, which the next sync retries. Rejects if the whole source fails. */
async function probeItem(
	client: SourceClient,
	item: UnprobedItem,
	signal?: AbortSignal,
): Promise<ProbeResult | null> {
	try {
		const { durationSec, formats } = (await client.probeItem?.(item, signal)) ?? item;
		return { id: item.id, revision: item.revision, durationSec, formats };
	} catch (error) {
		signal?.throwIfAborted();
		if (isSourceFailure(error)) {
			await client.testConnection(signal);
		}
		return null;
	}
}
