/** The commands of the download queue. Each resolves once it is stored, and waits for no server. */
import {
	type DownloadFilter,
	deleteDownloadRow,
	insertDownloads,
	listDownloads,
} from "~/database/download-repository";
import { updateSettings } from "~/database/settings-repository";
import { DEFAULT_DOWNLOAD_CHOICE, type DownloadChoice } from "~/models/download";
import type { AppContext } from "../app-context";
import { runDeletion } from "../storage/run-deletion";
import { applyDownloadEvent } from "./apply-event";
import { getDownloadDirectory } from "./download-paths";
import { isNetworkAllowed, runQueueCommand, stopTransfers } from "./scheduler";

/** Bounds the data spent on a transfer that restarts from 0 and never reaches its end. */
const MAX_STALLED_ATTEMPT_COUNT = 5;

export interface DownloadRequest {
	mediaIds: string[];
	choice?: DownloadChoice;
}

export function enqueueDownloads(
	context: AppContext,
	{ mediaIds, choice: { versionId, delivery } = DEFAULT_DOWNLOAD_CHOICE }: DownloadRequest,
): Promise<void> {
	const rows = mediaIds.map((mediaId) => ({
		id: context.createUuid(),
		mediaId,
		versionId,
		delivery,
	}));
	return runQueueCommand(context, () => insertDownloads(context.database, rows));
}

export function pauseDownloads(context: AppContext, filter: DownloadFilter): Promise<void> {
	return runQueueCommand(context, async () => {
		await stopTransfers(context, filter);
		await applyDownloadEvent(context, filter, { type: "pause" });
	});
}

/** Resumes the paused downloads of `filter` and retries the failed ones. */
export function resumeDownloads(context: AppContext, filter: DownloadFilter): Promise<void> {
	return runQueueCommand(context, () => applyDownloadEvent(context, filter, { type: "resume" }));
}

/** Deletes each row before its files. The next launch deletes the files that a termination leaves. */
export function deleteDownloads(context: AppContext, filter: DownloadFilter): Promise<void> {
	return runQueueCommand(context, async () => {
		await stopTransfers(context, filter);
		for (const { sourceId, mediaId, localPath } of await listDownloads(context.database, filter)) {
			context.downloadQueue.stalledAttemptCounts.delete(mediaId);
			await runDeletion({
				recordDeletion: () => deleteDownloadRow(context.database, mediaId),
				async deleteFiles() {
					if (localPath) {
						await context.downloadTransport.discardPartialData(localPath);
					}
					await context.fileStorage.deletePath(getDownloadDirectory(sourceId, mediaId));
				},
			});
		}
	});
}

/** For a launch, a return to the foreground and a network change. It also enforces the Wi-Fi setting. */
export function resumeInterruptedDownloads(context: AppContext): Promise<void> {
	return runQueueCommand(context, async () => {
		context.downloadQueue.stalledAttemptCounts.clear();
		context.downloadQueue.attemptedExtrasIds.clear();
		if (await isNetworkAllowed(context)) {
			await applyDownloadEvent(context, { states: ["paused"] }, { type: "reconnect" });
		}
	});
}

/** For a timer: resumes the interrupted downloads whose source is not known to be failing. */
export function retryInterruptedDownloads(context: AppContext): Promise<void> {
	const { database, downloadQueue } = context;
	return runQueueCommand(context, async () => {
		if (!(await isNetworkAllowed(context))) {
			return;
		}
		const downloads = await listDownloads(database, { states: ["paused"], sourceStatus: "ok" });
		for (const { mediaId, isPausedByUser } of downloads) {
			const attemptCount = downloadQueue.stalledAttemptCounts.get(mediaId) ?? 0;
			if (!isPausedByUser && attemptCount < MAX_STALLED_ATTEMPT_COUNT) {
				await applyDownloadEvent(context, { mediaId }, { type: "reconnect" });
			}
		}
	});
}

export async function setWifiOnly(context: AppContext, downloadOnWifiOnly: boolean): Promise<void> {
	await updateSettings(context.database, { downloadOnWifiOnly });
	await resumeInterruptedDownloads(context);
}
