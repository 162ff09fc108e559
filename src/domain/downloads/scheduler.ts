import {
	type DownloadFilter,
	listDownloads,
	listNextDownloads,
} from "~/database/download-repository";
import { getSettings } from "~/database/settings-repository";
import type { AppContext } from "../app-context";
import { applyDownloadEvent } from "./apply-event";
import { getAwaitedNetwork } from "./download-rules";
import { saveExtras } from "./extras/save-extras";
import { runDownload } from "./run-download";

const MAX_CONCURRENT_TRANSFERS = 2;

/** Runs `command` while no transfer can start, then starts or stops transfers to match its result. */
export function runQueueCommand(context: AppContext, command?: () => Promise<void>): Promise<void> {
	return context.downloadQueue.mutex.runExclusive(async () => {
		await command?.();
		if (await isNetworkAllowed(context)) {
			await startNextTransfers(context);
			await retryMissingExtras(context);
		} else {
			await stopTransfers(context, { states: ["downloading"] });
			await applyDownloadEvent(context, { states: ["queued"] }, { type: "interrupt", error: null });
		}
	});
}

export async function isNetworkAllowed({ database, networkMonitor }: AppContext): Promise<boolean> {
	const settings = await getSettings(database);
	return getAwaitedNetwork(networkMonitor.getSnapshot(), settings) === null;
}

/** Interrupts the running transfers of `filter` and waits for them. Call it inside a command. */
export async function stopTransfers(context: AppContext, filter: DownloadFilter): Promise<void> {
	const downloads = await listDownloads(context.database, filter);
	await Promise.all(
		downloads.map(({ mediaId }) => {
			const transfer = context.downloadQueue.transfers.get(mediaId);
			transfer?.controller.abort();
			return transfer?.settled;
		}),
	);
}

async function startNextTransfers(context: AppContext): Promise<void> {
	const freeSlotCount = MAX_CONCURRENT_TRANSFERS - context.downloadQueue.transfers.size;
	for (const download of await listNextDownloads(context.database, freeSlotCount)) {
		await applyDownloadEvent(context, { mediaId: download.mediaId }, { type: "start" });
		startTransfer(context, download.mediaId, (controller) =>
			runDownload(context, download, controller),
		);
	}
}

/** Fetches the missing extras of one finished download, if the queue is idle. */
async function retryMissingExtras(context: AppContext): Promise<void> {
	const { transfers, attemptedExtrasIds } = context.downloadQueue;
	if (transfers.size > 0) {
		return;
	}
	const downloads = await listDownloads(context.database, {
		states: ["done"],
		sourceStatus: "ok",
		needsExtras: true,
	});
	const download = downloads.find(({ mediaId }) => !attemptedExtrasIds.has(mediaId));
	if (download) {
		startTransfer(context, download.mediaId, ({ signal }) => saveExtras(context, download, signal));
	}
}

function startTransfer(
	context: AppContext,
	mediaId: string,
	runTransfer: (controller: AbortController) => Promise<void>,
): void {
	const { transfers } = context.downloadQueue;
	const controller = new AbortController();
	// Only the database can reject either promise. The next launch repairs a row that stays `downloading`.
	const settled = Promise.allSettled([runTransfer(controller)]).then(() => {
		transfers.delete(mediaId);
		void Promise.allSettled([runQueueCommand(context)]);
	});
	transfers.set(mediaId, { controller, settled });
}
