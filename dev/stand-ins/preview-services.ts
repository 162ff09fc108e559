import { randomUUID } from "expo-crypto";
import { asyncPreferenceStore } from "~/adapters/async-preference-store";
import { expoFilePicker } from "~/adapters/expo-file-picker";
import { openExpoSqlExecutor } from "~/adapters/expo-sql-executor";
import { createExpoVideoEngine } from "~/adapters/expo-video-engine";
import type { AppServices } from "~/services/app-services";
import { BrowserFileStorage, startStorageWorker } from "./browser-file-storage";
import { createCanvasThumbnailGenerator } from "./canvas-thumbnail-generator";

/** The real adapters where they work in a browser, else stand-ins. Each `storageName` has its own data. */
export async function createPreviewServices(storageName: string): Promise<AppServices> {
	await startStorageWorker();
	const fileStorage = new BrowserFileStorage(storageName);
	return {
		createSystemEngine: createExpoVideoEngine,
		createUuid: randomUUID,
		filePicker: expoFilePicker,
		fileStorage,
		openSqlExecutor: () => openExpoSqlExecutor(`${storageName}.db`),
		preferenceStore: asyncPreferenceStore,
		thumbnailGenerator: createCanvasThumbnailGenerator(fileStorage),
	};
}
