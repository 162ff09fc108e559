import { randomUUID } from "expo-crypto";
import { asyncPreferenceStore } from "~/adapters/async-preference-store";
import { expoFilePicker } from "~/adapters/expo-file-picker";
import { expoHaptics } from "~/adapters/expo-haptics";
import { openExpoSqlExecutor } from "~/adapters/expo-sql-executor";
import { ExpoVideoEngine } from "~/adapters/expo-video-engine";
import { showToast } from "~/primitives/toast";
import type { AppServices } from "~/services/app-services";
import { BrowserCompatEngine } from "./browser-compat-engine";
import { createBrowserDisplay } from "./browser-display";
import { BrowserFileStorage, startStorageWorker } from "./browser-file-storage";
import { createCanvasThumbnailGenerator } from "./canvas-thumbnail-generator";

/** The real adapters where they work in a browser, else stand-ins. Each `storageName` has its own data. */
export async function createPreviewServices(storageName: string): Promise<AppServices> {
	await startStorageWorker();
	const fileStorage = new BrowserFileStorage(storageName);
	return {
		castPicker: {
			open: async () => showToast("On a phone, this opens the list of wireless displays"),
		},
		createCompatEngine: () => new BrowserCompatEngine(),
		createSystemEngine: (options) => new ExpoVideoEngine(options),
		createUuid: randomUUID,
		display: createBrowserDisplay(),
		filePicker: expoFilePicker,
		fileStorage,
		haptics: expoHaptics,
		openSqlExecutor: () => openExpoSqlExecutor(`${storageName}.db`),
		preferenceStore: asyncPreferenceStore,
		thumbnailGenerator: createCanvasThumbnailGenerator(fileStorage),
	};
}
