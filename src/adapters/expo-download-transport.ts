import { DownloadTask, type DownloadTaskOptions, type File } from "expo-file-system";
import { Platform } from "react-native";
import { AppError } from "~/models/app-error";
import type { DownloadTransport, TransferOptions } from "~/services/download-transport";
import type { StoragePath } from "~/services/file-storage";
import { createStatusError, createTransportError } from "~/services/http/http-errors";
import type { StreamLocation } from "~/services/stream-location";
import { expoFileStorage, prepareDestination } from "./expo-file-storage";

/** A pause that arrives before the native request exists is lost, so it is repeated. */
const PAUSE_REPEAT_INTERVAL_MS = 2000;
/** iOS wakes the app when a transfer ends. It stays awake this long, to start the next one. */
const BACKGROUND_WAKE_TIME_MS = 10_000;
const DISCARDED_FILE_PATH = "cache/discarded-download";
/**
 * Android names the errno. On iOS the patch for expo-file-system appends the code: ENOSPC,
 * NSFileWriteOutOfSpaceError or NSURLErrorCannotWriteToFile.
 */
const FULL_DISK_PATTERN =
	/\b(ENOSPC|NSPOSIXErrorDomain 28|NSCocoaErrorDomain 640|NSURLErrorDomain -3003)\b/;

interface ResumePoint {
	/** On iOS it holds the URL and the headers, so it stays in memory. */
	resumeData: string;
	bytesDone: number;
}

/**
 * Android appends to the output file, so any transfer continues from that file's size. iOS writes
 * to a file of its own, and only a pause in this process yields the data that continues it.
 */
export class ExpoDownloadTransport implements DownloadTransport {
	private readonly iosResumePoints = new Map<StoragePath, ResumePoint & { url: string }>();

	async transferFile(location: StreamLocation, options: TransferOptions): Promise<void> {
		const { outputPath, signal, onProgress } = options;
		const resumePoint = await this.findResumePoint(outputPath);
		signal.throwIfAborted();
		this.iosResumePoints.delete(outputPath);

		let bytesDone = resumePoint?.bytesDone ?? 0;
		const task = createTask(location.url, outputPath, resumePoint?.resumeData, {
			// The offsets of a compressed response would not be those of the file.
			headers: { ...location.headers, "Accept-Encoding": "identity" },
			deferBackgroundSessionCompletion: true,
			onProgress({ bytesWritten }) {
				bytesDone = bytesWritten;
				onProgress(bytesWritten);
			},
		});
		try {
			await runUntilAborted(task, signal);
			const { resumeData } = task.state === "paused" ? task.savable() : {};
			if (resumeData && Platform.OS === "ios") {
				this.iosResumePoints.set(outputPath, { resumeData, bytesDone, url: location.url });
			}
		} catch (error) {
			throw classifyError(location, error);
		} finally {
			releaseTask(task);
		}
		if (task.state === "paused") {
			throw signal.reason;
		}
	}

	async getPartialSizeBytes(outputPath: StoragePath): Promise<number> {
		const file = await expoFileStorage.getFile(outputPath);
		return this.iosResumePoints.get(outputPath)?.bytesDone ?? file?.sizeBytes ?? 0;
	}

	async discardPartialData(outputPath: StoragePath): Promise<void> {
		const resumePoint = this.iosResumePoints.get(outputPath);
		this.iosResumePoints.delete(outputPath);
		if (resumePoint) {
			// URLSession deletes its file only when a task that owns it is cancelled.
			const task: DownloadTask = createTask(
				resumePoint.url,
				DISCARDED_FILE_PATH,
				resumePoint.resumeData,
				{
					onProgress: () => task.cancel(),
				},
			);
			void Promise.allSettled([task.resumeAsync()]).then(() => task.release());
		}
		await expoFileStorage.deletePath(outputPath);
	}

	private async findResumePoint(outputPath: StoragePath): Promise<ResumePoint | undefined> {
		if (Platform.OS === "ios") {
			return this.iosResumePoints.get(outputPath);
		}
		// FileSystemDownloadTask.kt reads `resumeData` as the offset.
		const bytesDone = await this.getPartialSizeBytes(outputPath);
		return bytesDone > 0 ? { resumeData: String(bytesDone), bytesDone } : undefined;
	}
}

function createTask(
	url: string,
	outputPath: StoragePath,
	resumeData: string | undefined,
	options: DownloadTaskOptions,
): DownloadTask {
	const file = prepareDestination(outputPath);
	return resumeData
		? DownloadTask.fromSavable({ url, fileUri: file.uri, isDirectory: false, resumeData }, options)
		: new DownloadTask(url, file, options);
}

/** Pauses `task` when `signal` aborts. A cancelled task loses its data on iOS and can hang on Android. */
async function runUntilAborted(task: DownloadTask, signal: AbortSignal): Promise<File | null> {
	let timeoutId: ReturnType<typeof setTimeout> | undefined;

	function pauseTask(): void {
		if (task.state === "active") {
			task.pause();
			timeoutId = setTimeout(pauseTask, PAUSE_REPEAT_INTERVAL_MS);
		}
	}

	signal.addEventListener("abort", pauseTask);
	try {
		return await (task.state === "paused" ? task.resumeAsync() : task.downloadAsync());
	} finally {
		clearTimeout(timeoutId);
		signal.removeEventListener("abort", pauseTask);
	}
}

function releaseTask(task: DownloadTask): void {
	if (Platform.OS !== "ios" || task.state !== "completed") {
		task.release();
		return;
	}
	setTimeout(() => {
		void task.acknowledgeBackgroundCompletionAsync().finally(() => task.release());
	}, BACKGROUND_WAKE_TIME_MS);
}

/** Both platforms state the cause, a response's status included, only in the error's message. */
function classifyError(location: StreamLocation, error: unknown): Error {
	if (FULL_DISK_PATTERN.test(String(error))) {
		return new AppError("not_enough_space", "The disk filled up during the transfer");
	}
	const [, status] = /\bHTTP (\d{3})\b/.exec(String(error)) ?? [];
	return status
		? createStatusError(location, Number(status))
		: createTransportError(location, error);
}
