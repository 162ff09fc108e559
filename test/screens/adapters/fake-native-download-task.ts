/** Replaces the native half of `DownloadTask`. The library's JavaScript half runs unchanged. */
import { dirname, join } from "node:path";
import { type File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { expoFileStorage } from "~/adapters/expo-file-storage";
import type { FileStorage, StoragePath } from "~/services/file-storage";
import type { StreamLocation } from "~/services/stream-location";
import {
	createFakeDownloadTransport,
	type FetchResponse,
} from "../../fakes/fake-download-transport";
import { MemoryFileStorage } from "../../fakes/memory-file-storage";

/** The in-memory file system that jest-expo installs as the native module. */
const NATIVE_MOCK_PATH = join(
	dirname(require.resolve("expo-file-system/package.json")),
	"mocks/FileSystem",
);

type NativeOptions = Pick<StreamLocation, "headers">;

interface NativeTask {
	controller?: AbortController;
	resumeData?: string;
	emit(eventName: string, payload: object): void;
}

/** What URLSession keeps in its resume data. */
interface SessionRequest extends StreamLocation {
	temporaryPath: StoragePath;
}

export function installFakeDownloadTask(fetchResponse: FetchResponse) {
	const system = {
		/** URLSession's own files. */
		sessionStorage: new MemoryFileStorage(),
		/** Pauses that arrive before the native request exists. */
		lostPauseCount: 0,
		/** The description of a failure that has no HTTP status. The URL is used if this is empty. */
		errorMessage: "",
	};
	let sessionFileCount = 0;

	/** Resolves to false after a pause. */
	async function receiveResponse(
		task: NativeTask,
		location: StreamLocation,
		storage: FileStorage,
		outputPath: StoragePath,
	): Promise<boolean> {
		task.controller = new AbortController();
		const { signal } = task.controller;
		const onProgress = (bytesWritten: number) =>
			task.emit("progress", { bytesWritten, totalBytes: -1 });
		try {
			await createFakeDownloadTransport(fetchResponse, storage).transferFile(location, {
				outputPath,
				signal,
				onProgress,
			});
			return true;
		} catch (error) {
			if (signal.aborted) {
				return false;
			}
			const [, status] = /status=(\d+)/.exec(String(error)) ?? [];
			const description = status ? `HTTP ${status}` : system.errorMessage || location.url;
			throw new Error(`Unable to download a file: ${description}`);
		}
	}

	/** FileSystemDownloadTask.kt: writes to the destination, and takes `resumeData` as the offset. */
	const androidMethods = {
		start(this: NativeTask, url: string, destination: File, options: NativeOptions) {
			return androidMethods.resume.call(this, url, destination, "0", options);
		},
		async resume(
			this: NativeTask,
			url: string,
			destination: File,
			resumeData: string,
			{ headers }: NativeOptions,
		) {
			const path: StoragePath = `documents/${destination.uri.slice(Paths.document.uri.length)}`;
			const partialBytes = destination.exists ? await destination.bytes() : new Uint8Array();
			await destination.write(partialBytes.slice(0, Number(resumeData)));
			return (await receiveResponse(this, { url, headers }, expoFileStorage, path))
				? destination.uri
				: null;
		},
	};

	/** FileSystemDownloadTask.swift: moves a temporary file into place, and keeps it only on a pause. */
	const iosMethods = {
		start(this: NativeTask, url: string, destination: File, { headers }: NativeOptions) {
			sessionFileCount += 1;
			const request: SessionRequest = { url, headers, temporaryPath: `cache/${sessionFileCount}` };
			return iosMethods.resume.call(this, url, destination, JSON.stringify(request));
		},
		async resume(this: NativeTask, _url: string, destination: File, resumeData: string) {
			const { temporaryPath, ...location }: SessionRequest = JSON.parse(resumeData);
			const { sessionStorage } = system;
			this.resumeData = resumeData;
			try {
				if (!(await receiveResponse(this, location, sessionStorage, temporaryPath))) {
					return null;
				}
				await destination.write(sessionStorage.files.get(temporaryPath)?.bytes ?? "");
				return destination.uri;
			} finally {
				if (this.controller?.signal.reason !== "pause") {
					await sessionStorage.deletePath(temporaryPath);
				}
			}
		},
	};

	Object.assign(jest.requireActual(NATIVE_MOCK_PATH).FileSystemDownloadTask.prototype, {
		...(Platform.OS === "ios" ? iosMethods : androidMethods),
		pause(this: NativeTask) {
			if (system.lostPauseCount > 0) {
				system.lostPauseCount -= 1;
				return {};
			}
			this.controller?.abort("pause");
			return { resumeData: this.resumeData };
		},
		cancel(this: NativeTask) {
			this.controller?.abort("cancel");
		},
	});
	return system;
}
