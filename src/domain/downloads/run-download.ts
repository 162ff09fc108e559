import { findDownload, type StoredDownload, updateDownload } from "~/database/download-repository";
import { getMediaEntry } from "~/database/media-entry-repository";
import { AppError, getErrorCode, isSourceFailure } from "~/models/app-error";
import type { StoragePath } from "~/services/file-storage";
import type { AppContext } from "../app-context";
import { applyDownloadEvent } from "./apply-event";
import { getDownloadDirectory } from "./download-paths";
import { hasSpaceToContinue, hasSpaceToStart } from "./download-rules";
import { saveExtras } from "./extras/save-extras";
import { openRemoteFile, type RemoteFile } from "./remote-file";
import { sampleProgress } from "./transfer-progress";
import type { DownloadEvent } from "./transitions";
import { verifyVideoFile } from "./verify-video-file";

/** Makes one attempt at `download` and stores its outcome. Nothing is written after it resolves. */
export async function runDownload(
	context: AppContext,
	download: StoredDownload,
	controller: AbortController,
): Promise<void> {
	const { mediaId } = download;
	const { progress, stalledAttemptCounts } = context.downloadQueue;
	progress.update({ [mediaId]: undefined });
	const outcome = await attemptDownload(context, download, controller);
	const bytesDone = await storePartialSize(context, mediaId);
	const attemptCount = (stalledAttemptCounts.get(mediaId) ?? 0) + 1;
	stalledAttemptCounts.set(mediaId, bytesDone > download.bytesDone ? 0 : attemptCount);
	await applyDownloadEvent(context, { mediaId }, outcome);
}

/** Sets `bytesDone` to the size of the data on the device, and returns it. */
export async function storePartialSize(
	{ database, downloadTransport }: AppContext,
	mediaId: string,
): Promise<number> {
	const localPath = (await findDownload(database, { mediaId }))?.localPath;
	const bytesDone = localPath ? await downloadTransport.getPartialSizeBytes(localPath) : 0;
	await updateDownload(database, mediaId, { bytesDone });
	return bytesDone;
}

async function attemptDownload(
	context: AppContext,
	download: StoredDownload,
	controller: AbortController,
): Promise<DownloadEvent> {
	const { signal } = controller;
	let pendingExtras: Promise<unknown> | undefined;
	try {
		const { item } = await getMediaEntry(context.database, download.mediaId);
		const remoteFile = await openRemoteFile(context, item, download, signal);
		const { outputPath, bytesDone } = await prepareOutput(context, download, remoteFile);
		// The extras run beside the video, because iOS can suspend the app at either end of a transfer.
		pendingExtras = Promise.allSettled([saveExtras(context, download, signal)]);
		if (bytesDone !== remoteFile.sizeBytes) {
			const onProgress = createProgressListener(context, item.id, controller);
			await remoteFile.transfer({ outputPath, signal, onProgress });
		}
		const bytesTotal = await verifyVideoFile(context, item, outputPath, remoteFile.sizeBytes);
		await updateDownload(context.database, item.id, { bytesTotal });
		return { type: "finish" };
	} catch (error) {
		const wasStopped = signal.aborted;
		controller.abort();
		return getFailureEvent(error, wasStopped, await context.fileStorage.getFreeSpaceBytes());
	} finally {
		await pendingExtras;
	}
}

/** Discards partial data that `remoteFile` cannot continue, then applies the space rule. */
async function prepareOutput(
	{ database, downloadTransport, fileStorage }: AppContext,
	{ sourceId, mediaId, localPath, revision: storedRevision }: StoredDownload,
	{ extension, revision, sizeBytes, estimatedSizeBytes = 0 }: RemoteFile,
): Promise<{ outputPath: StoragePath; bytesDone: number }> {
	const outputPath: StoragePath = `${getDownloadDirectory(sourceId, mediaId)}/video.${extension}`;
	const canContinue = revision !== null && revision === storedRevision && outputPath === localPath;
	if (localPath && !canContinue) {
		await downloadTransport.discardPartialData(localPath);
	}
	const bytesDone = await downloadTransport.getPartialSizeBytes(outputPath);
	await updateDownload(database, mediaId, {
		localPath: outputPath,
		revision,
		bytesDone,
		bytesTotal: sizeBytes,
	});

	const freeBytes = await fileStorage.getFreeSpaceBytes();
	const requiredBytes = sizeBytes ?? estimatedSizeBytes;
	if (!hasSpaceToStart(freeBytes, bytesDone, requiredBytes)) {
		throw new AppError(
			"not_enough_space",
			`requiredBytes=${requiredBytes} and the reserve exceed freeBytes=${freeBytes}`,
		);
	}
	return { outputPath, bytesDone };
}

/** Publishes the progress, and aborts `controller` if the disk fills up. */
function createProgressListener(
	{ downloadQueue: { progress }, fileStorage }: AppContext,
	mediaId: string,
	controller: AbortController,
): (bytesDone: number) => Promise<void> {
	return async (bytesDone) => {
		const previousSample = progress.getSnapshot()[mediaId];
		const sample = sampleProgress(previousSample, bytesDone, Date.now());
		if (sample === previousSample) {
			return;
		}
		progress.update({ [mediaId]: sample });
		if (!hasSpaceToContinue(await fileStorage.getFreeSpaceBytes())) {
			controller.abort();
		}
	};
}

function getFailureEvent(error: unknown, wasStopped: boolean, freeBytes: number): DownloadEvent {
	// Neither platform reports a full disk with an error code.
	if (!hasSpaceToContinue(freeBytes)) {
		return { type: "fail", error: "not_enough_space" };
	}
	if (wasStopped) {
		return { type: "interrupt", error: null };
	}
	const errorCode = getErrorCode(error);
	const isTransient = isSourceFailure(error) || errorCode === "server_error";
	return isTransient ? { type: "interrupt", error: errorCode } : { type: "fail", error: errorCode };
}
